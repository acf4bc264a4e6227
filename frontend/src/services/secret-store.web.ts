// A browser has no keychain.
export { deviceStorage as secretStore } from './key-value-store';
