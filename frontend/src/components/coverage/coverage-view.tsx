import { MINUTE_MS, SURVEY_AGE_DAYS, SURVEY_AGES, type SurveyAge } from '@road-inspect/domain';
import { useFocusEffect } from 'expo-router';
import type { ExpressionSpecification as Expression } from 'maplibre-gl';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapTiles } from '@/src/hooks/map/use-tile-feed';
import { useTheme, type Theme } from '@/src/theme';
import { mapPalette } from '../map/layers/map-palette';
import type { RoadView } from '../map/MapCanvas';
import { RoadScale } from '../map/RoadScale';

/** A fresher survey is also drawn wider, so that colour is not the only sign. */
const WIDENING: Record<SurveyAge, number> = {
  week: 1.3,
  month: 0.9,
  quarter: 0.5,
  older: 0.2,
  never: 0,
};

/** Cool colours, so that an age is never taken for a condition. */
function coloursOf(theme: Theme): Record<SurveyAge, string> {
  const never = mapPalette(theme).condition.unknown;
  return theme.isDark
    ? { week: '#5FE3CF', month: '#54A4F5', quarter: '#9B84F2', older: '#E07BB5', never }
    : { week: '#00857A', month: '#1560D0', quarter: '#7340D6', older: '#C02A84', never };
}

function byAge<Value extends string | number>(
  values: Record<SurveyAge, Value>,
  otherwise: Value,
): Expression {
  const { week, month, quarter, older, never } = values;
  // prettier-ignore
  return ['match', ['get', 'surveyAge'], 'week', week, 'month', month, 'quarter', quarter, 'older', older, 'never', never, otherwise];
}

export const COVERAGE_VIEW: RoadView = {
  tilesOf: (tiles) => tiles.coverage,
  // With no signal, plain roads may stand in. They must not pass for never seen.
  paintOf: (theme) => ({
    colour: byAge(coloursOf(theme), mapPalette(theme).roadLines[2]),
    widening: byAge(WIDENING, 0),
  }),
};

export function CoverageScale(): ReactElement {
  const { t } = useTranslation();
  const colours = coloursOf(useTheme());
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
    widening: WIDENING[age],
    label:
      age === 'older' || age === 'never'
        ? t(`coverage.${age}`)
        : t('coverage.withinDays', { days: SURVEY_AGE_DAYS[age] }),
  }));
  return <RoadScale bands={bands} testID="coverage-scale" />;
}
