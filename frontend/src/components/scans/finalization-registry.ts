/**
 * Hermes has no FinalizationRegistry, and three's renderer cannot be made without one. It only tidies
 * the renderer's own lists, which go when the viewer closes, so one that never calls back will do.
 */
class IdleRegistry {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry';
  register(): void {}
  unregister(): boolean {
    return false;
  }
}

export function provideFinalizationRegistry(): void {
  globalThis.FinalizationRegistry ??= IdleRegistry as FinalizationRegistryConstructor;
}
