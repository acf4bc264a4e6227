import { surveyAgeOf, type TileableRoad } from '@road-inspect/domain';
import { sql } from 'kysely';
import { isOneOf } from '../../adapters/database/one-of';
import { readAmounts } from '../../adapters/database/read-amounts';
import type { Services } from '../services';

export async function withSurveyAges(
  { database: { read: db }, now }: Services,
  orgId: string,
  roads: readonly TileableRoad[],
  isMostOfNetwork: boolean,
): Promise<TileableRoad[]> {
  const surveyed = db.selectFrom('roads').where('lastSurveyedAt', 'is not', null);
  const shown = isMostOfNetwork
    ? surveyed.where('orgId', '=', orgId)
    : surveyed.where(
        isOneOf(
          db,
          'id',
          roads.map(({ id }) => id),
        ),
      );
  const [times, at] = [await readAmounts(shown, sql`id`, sql`last_surveyed_at`), now()];
  return roads.map((road) => ({ ...road, surveyAge: surveyAgeOf(times.get(road.id) ?? null, at) }));
}
