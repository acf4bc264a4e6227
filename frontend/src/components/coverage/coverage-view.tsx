import { MINUTE_MS, SURVEY_AGE_DAYS, SURVEY_AGES } from '@road-inspect/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapTiles } from '@/src/hooks/map/use-tile-feed';
import { useTheme } from '@/src/theme';
import type { RoadView } from '../map/MapCanvas';
import { RoadScale } from '../map/RoadScale';
import { coveragePaint, SURVEY_WIDENING, surveyColours } from './coverage-paint';

export const COVERAGE_VIEW: RoadView = {
  tilesOf: (tiles) => tiles.coverage,
  paintOf: coveragePaint,
};

export function CoverageScale(): ReactElement {
  const { t } = useTranslation();
  const colours = surveyColours(useTheme());
  const { coverage } = useMapTiles();
  // No event carries a pass, so the roads are asked for again while their key is in sight.
  useFocusEffect(
    useCallback(() => {
      coverage.markAllStale();
      const timer = setInterval(() => coverage.markAllStale(), MINUTE_MS);
      return () => clearInterval(timer);
    }, [coverage]),
  );
  const bands = SURVEY_AGES.map((age) => ({
    colour: colours[age],
    widening: SURVEY_WIDENING[age],
    label:
      age === 'older' || age === 'never'
        ? t(`coverage.${age}`)
        : t('coverage.withinDays', { days: SURVEY_AGE_DAYS[age] }),
  }));
  return <RoadScale bands={bands} testID="coverage-scale" />;
}
