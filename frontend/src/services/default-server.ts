export const defaultServerAddress: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

/** A release build takes HTTPS only. */
export function allowsPlainHttp(_address: string): boolean {
  return __DEV__;
}
