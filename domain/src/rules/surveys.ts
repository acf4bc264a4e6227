import type { Intervals } from '../contract/accounts';
import type { RoadClass } from '../contract/network';
import { DAY_MS, SECOND_MS } from '../time';

/** Lets a tracker report once a minute. Nothing is known of the way across a longer silence. */
export const LONGEST_FIX_GAP_MS = 75 * SECOND_MS;

/** The busier the class of road, the sooner it is due again. */
export const DEFAULT_SURVEY_DAYS: Record<RoadClass, number> = {
  motorway: 7,
  primary: 30,
  secondary: 30,
  tertiary: 90,
  local: 180,
  service: 365,
};

/** A road of this class is overdue unless it was surveyed at or after the time returned. */
export function surveyDueBefore(
  roadClass: RoadClass,
  { surveyDays }: Intervals,
  now: number,
): number {
  return now - (surveyDays[roadClass] ?? DEFAULT_SURVEY_DAYS[roadClass]) * DAY_MS;
}

export const SURVEY_AGES = ['week', 'month', 'quarter', 'older', 'never'] as const;
export type SurveyAge = (typeof SURVEY_AGES)[number];
export const SURVEY_AGE_DAYS = { week: 7, month: 30, quarter: 90 } as const;

export function surveyAgeOf(lastSurveyedAt: number | null, now: number): SurveyAge {
  if (lastSurveyedAt === null) return 'never';
  const days = (now - lastSurveyedAt) / DAY_MS;
  if (days <= SURVEY_AGE_DAYS.week) return 'week';
  if (days <= SURVEY_AGE_DAYS.month) return 'month';
  return days <= SURVEY_AGE_DAYS.quarter ? 'quarter' : 'older';
}
