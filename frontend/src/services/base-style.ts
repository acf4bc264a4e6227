import { mapboxToken } from './mapbox-token';

/** Whether Mapbox's server gives a `mapbox://styles/…` style just now. */
export async function baseStyleAnswers(styleUrl: string, signal: AbortSignal): Promise<boolean> {
  const address = styleUrl.replace('mapbox://styles', 'https://api.mapbox.com/styles/v1');
  return (await fetch(`${address}?access_token=${mapboxToken()}`, { signal })).ok;
}
