import { useEffect, useState } from 'react';
import { useSession } from '@/src/hooks/use-session';
import { useTheme } from '@/src/theme';
import { mapPalette } from './layers/map-palette';

const BASE_STYLES = {
  dark: 'mapbox://styles/mapbox/dark-v11',
  daylight: 'mapbox://styles/mapbox/light-v11',
};
/** On a weak signal the base style may neither load nor fail, and nothing of ours draws until a style has. */
const STYLE_PATIENCE_MS = 4000;

function plainStyle(ground: string): string {
  return JSON.stringify({
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {},
    layers: [{ id: 'ground', type: 'background', paint: { 'background-color': ground } }],
  });
}

export interface MapboxStyle {
  props: { styleURL: string } | { styleJSON: string };
  /** Only the first outcome counts: once a style has loaded, errors are those of single tiles. */
  settle(isLoaded: boolean): void;
}

/** Mapbox's base map, or a plain style of our own when that cannot be had. */
export function useMapboxStyle(): MapboxStyle {
  const theme = useTheme();
  const { connection } = useSession();
  const style = BASE_STYLES[theme.isDark ? 'dark' : 'daylight'];
  const [outcome, setOutcome] = useState<{ style: string; isLoaded: boolean } | null>(null);
  const isSettled = outcome?.style === style;

  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(() => setOutcome({ style, isLoaded: false }), STYLE_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [style, isSettled]);
  // The Map tab stays open all day, so a start with no signal must not cost it the base map for good.
  useEffect(
    () => connection.onReconnect(() => setOutcome((held) => (held?.isLoaded ? held : null))),
    [connection],
  );

  return {
    props:
      isSettled && !outcome.isLoaded
        ? { styleJSON: plainStyle(mapPalette(theme).ground) }
        : { styleURL: style },
    settle: (isLoaded) =>
      setOutcome((held) => (held?.style === style ? held : { style, isLoaded })),
  };
}
