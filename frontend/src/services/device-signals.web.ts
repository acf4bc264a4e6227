import type { DeviceSignals } from './device-signals';

// NetInfo listens to the Network Information API where there is one, and misses these events.
export const deviceSignals: DeviceSignals = {
  onNetworkChange(listener) {
    const subscription = new AbortController();
    for (const name of ['online', 'offline']) window.addEventListener(name, listener, subscription);
    return () => subscription.abort();
  },
  onForeground(listener) {
    const subscription = new AbortController();
    document.addEventListener(
      'visibilitychange',
      () => !document.hidden && listener(),
      subscription,
    );
    return () => subscription.abort();
  },
};
