// `crypto.randomUUID` exists only on HTTPS and localhost, which leaves out a demo opened over Wi-Fi.
export { v4 as newId } from 'uuid';
