import type { EndpointName } from '@road-inspect/domain';
import { Unreachable } from '@/src/application/unreachable';

export type CallName = EndpointName | 'uploadPhoto';
type Step = (serve: () => unknown) => unknown;

/** What goes wrong with the fake's next calls, and a log of all that reached it. */
export class Script {
  readonly calls: { name: CallName; input: unknown }[] = [];
  private readonly steps = new Map<CallName, Step[]>();

  /** Takes over one coming call. Steps for the same call run in the order given. */
  next(name: CallName, step: Step = (serve) => serve()) {
    this.steps.set(name, [...(this.steps.get(name) ?? []), step]);
  }

  failNext(name: CallName, error: Error) {
    this.next(name, () => Promise.reject(error));
  }

  /** The server commits, and the phone never hears. */
  loseNextReply(name: CallName) {
    this.next(name, (serve) => {
      serve();
      throw new Unreachable();
    });
  }

  /** The server answers at once, but the reply travels until the returned function is called. */
  holdNextReply(name: CallName) {
    let release!: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    this.next(name, (serve) => (async () => serve())().finally(() => released));
    return release;
  }

  callsTo(name: CallName) {
    return this.calls.filter((call) => call.name === name).map(({ input }) => input);
  }

  async run(name: CallName, input: unknown, serve: () => unknown) {
    this.calls.push({ name, input });
    const step = this.steps.get(name)?.shift();
    return step ? step(serve) : serve();
  }
}
