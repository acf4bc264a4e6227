/**
 * A reply may have left the server before an event that reaches the phone first. This collects the
 * changes that arrive during each request, so that they can be applied to its reply.
 */
export class Replay<Request, Change> {
  private readonly missed = new Map<Request, Change[]>();

  begin(request: Request): void {
    this.missed.set(request, []);
  }

  /** For every request under way, or for `only` one. */
  add(changes: readonly Change[], only?: Request): void {
    for (const request of only ? [only] : this.missed.keys())
      this.missed.get(request)?.push(...changes);
  }

  end(request: Request): Change[] {
    const changes = this.missed.get(request) ?? [];
    this.missed.delete(request);
    return changes;
  }
}
