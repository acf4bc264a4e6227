import { isProblem } from '@road-inspect/domain';

/** No reply came, or one that was not the server's own, such as a captive portal's page. */
export class Unreachable extends Error {
  constructor() {
    super('The server could not be reached');
    this.name = 'Unreachable';
  }
}

/** The server is out of reach, or has failed. Unlike a refusal, this says nothing about what was asked. */
export function isNoAnswer(error: unknown): boolean {
  return error instanceof Unreachable || (isProblem(error) && error.status >= 500);
}
