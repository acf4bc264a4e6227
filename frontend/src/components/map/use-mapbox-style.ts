import { SECOND_MS } from '@road-inspect/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { logged } from '@/src/application/log';
import { baseStyleAnswers } from '@/src/services/base-style';
import { useSession } from '@/src/hooks/use-session';
import { useTheme } from '@/src/theme';
import { mapPalette } from './layers/map-palette';

const BASE_STYLES = {
  dark: 'mapbox://styles/mapbox/dark-v11',
  daylight: 'mapbox://styles/mapbox/light-v11',
};
/** On a weak signal the base style may neither load nor fail, and nothing of ours draws until a style has. */
const STYLE_PATIENCE_MS = 4 * SECOND_MS;
/** Mapbox is known to answer by then, so it is given longer. */
const RETRY_PATIENCE_MS = 15 * SECOND_MS;
const retryPauseMs = (tries: number): number => Math.min(10 * 2 ** tries, 300) * SECOND_MS;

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

/** Asks after the style, at growing intervals, since simply loading it would blank our own layers. */
function useStyleReturn(style: string, isMissing: boolean, onReturn: () => void): void {
  const [tries, setTries] = useState(0);
  const answered = useEffectEvent(onReturn);
  useEffect(() => {
    if (!isMissing) return;
    const asking = new AbortController();
    async function ask(): Promise<void> {
      timer = setTimeout(() => asking.abort(), RETRY_PATIENCE_MS);
      const answers = await baseStyleAnswers(style, asking.signal).catch(
        logged('ask Mapbox', false),
      );
      if (answers) answered();
      setTries(tries + 1);
    }
    let timer = setTimeout(() => void ask(), retryPauseMs(tries));
    return () => {
      clearTimeout(timer);
      asking.abort();
    };
  }, [style, isMissing, tries]);
}

/** Mapbox's base map, or a plain style of our own when that cannot be had. */
export function useMapboxStyle(): MapboxStyle {
  const theme = useTheme();
  const { connection } = useSession();
  const style = BASE_STYLES[theme.isDark ? 'dark' : 'daylight'];
  const [outcome, setOutcome] = useState<{ style: string; isLoaded: boolean } | null>(null);
  const [patienceMs, setPatienceMs] = useState(STYLE_PATIENCE_MS);
  const isSettled = outcome?.style === style;
  const isPlain = isSettled && !outcome.isLoaded;

  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(() => setOutcome({ style, isLoaded: false }), patienceMs);
    return () => clearTimeout(timer);
  }, [style, isSettled, patienceMs]);
  // The Map tab stays open all day, so a start with no signal must not cost it the base map for good.
  useEffect(
    () => connection.onReconnect(() => setOutcome((held) => (held?.isLoaded ? held : null))),
    [connection],
  );
  useStyleReturn(style, isPlain, () => {
    setPatienceMs(RETRY_PATIENCE_MS);
    setOutcome(null);
  });

  return {
    props: isPlain ? { styleJSON: plainStyle(mapPalette(theme).ground) } : { styleURL: style },
    settle: (isLoaded) =>
      setOutcome((held) => (held?.style === style ? held : { style, isLoaded })),
  };
}
