import type { SurveyAge } from '@road-inspect/domain';
import type { ExpressionSpecification as Expression } from 'maplibre-gl';
import type { Theme } from '@/src/theme';
import { mapPalette } from '../map/layers/map-palette';
import type { RoadPaint } from '../map/layers/road-layers';

/** A fresher survey is also drawn wider, so that colour is not the only sign. */
export const SURVEY_WIDENING: Record<SurveyAge, number> = {
  week: 1.3,
  month: 0.9,
  quarter: 0.5,
  older: 0.2,
  never: 0,
};

/** Cool colours, so that an age is never taken for a condition. */
export function surveyColours(theme: Theme): Record<SurveyAge, string> {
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

/** At street zoom a road is wide, and must stay behind its name and the pins. */
const SOFT_IN_DARK = {
  week: '#1F7A70',
  month: '#24588F',
  quarter: '#51438F',
  older: '#7D3F66',
  never: '#2B3545',
};
const SOFT_IN_DAYLIGHT = {
  week: '#6CC9BD',
  month: '#86B3F0',
  quarter: '#B69CEE',
  older: '#EB9AC8',
  never: '#C3CAD5',
};

export function coveragePaint(theme: Theme): RoadPaint {
  // With no signal, plain roads may stand in. They must not pass for never seen.
  const plain = mapPalette(theme).roadLines[2];
  const near = byAge(theme.isDark ? SOFT_IN_DARK : SOFT_IN_DAYLIGHT, plain);
  return {
    colour: [
      'interpolate',
      ['linear'],
      ['zoom'],
      14,
      byAge(surveyColours(theme), plain),
      15.5,
      near,
    ],
    widening: byAge(SURVEY_WIDENING, 0),
  };
}
