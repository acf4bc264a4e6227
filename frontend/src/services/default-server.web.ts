export const defaultServerAddress: string =
  process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;

/** The server that sent this page is no less safe to call than the page was to load. */
export function allowsPlainHttp(address: string): boolean {
  return __DEV__ || address === window.location.origin;
}
