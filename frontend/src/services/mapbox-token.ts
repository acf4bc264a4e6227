/** The public token, which the build takes from its environment. Empty when there is none. */
export function mapboxToken(): string {
  return process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '';
}
