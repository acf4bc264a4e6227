/** No reply came, or one that was not the server's own, such as a captive portal's page. */
export class Unreachable extends Error {
  constructor() {
    super('The server could not be reached');
    this.name = 'Unreachable';
  }
}
