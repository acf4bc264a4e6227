import {
  awaitsWorkOrder,
  conditionOfWear,
  dateInZone,
  isOpenDefect,
  isSurveyValid,
  lastSurveyOfRoads,
  OPEN_ORDER_STATUSES,
  ROAD_CLASSES,
  SEVERITIES,
  startOfDateInZone,
  toLatLng,
  toTimestamp,
  wearOf,
  type DefectType,
  type Position,
  type Street,
  type StreetDetail,
  type StreetSection,
} from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import type { Queries } from '../../adapters/database/database';
import { isOneOf } from '../../adapters/database/one-of';
import type { Caller } from '../accounts/callers';
import { COUNTED_COLUMNS, type CountedDefect } from '../defects/counts';
import type { Services } from '../services';
import { groupBy } from './grouping';
import { sectionAt } from './sections';
import { loadStreetIndex, type IndexedStreet, type StreetIndex } from './street-index';
import { loadStreets } from './street-records';

const ORDERS_LISTED = 20;
const MONTHS = 12;

type Reader = Pick<Caller, 'orgId' | 'organization'>;
type StreetDefect = CountedDefect & { type: DefectType };

function monthsUpTo(now: number, timeZone: string): { month: string; from: number }[] {
  const [year = 0, month = 0] = dateInZone(now, timeZone).split('-').map(Number);
  return Array.from({ length: MONTHS }, (_, index) => {
    const first = new Date(Date.UTC(year, month - MONTHS + index)).toISOString().slice(0, 10);
    return { month: first.slice(0, 7), from: startOfDateInZone(first, timeZone) };
  });
}

/** A rejected or withdrawn finding was never a defect, so it counts as neither. */
function historyOf(
  defects: StreetDefect[],
  starts: ReturnType<typeof monthsUpTo>,
): StreetDetail['months'] {
  const months = starts.map(({ month }) => ({ month, found: 0, repaired: 0 }));
  const count = (what: 'found' | 'repaired', at: number): void => {
    const month = months[starts.findLastIndex(({ from }) => from <= at)];
    if (month) month[what]++;
  };
  for (const defect of defects) {
    const isRepaired = defect.status === 'resolved';
    if (isRepaired || isOpenDefect(defect)) count('found', defect.firstSeenAt);
    if (isRepaired && defect.resolvedAt !== null) count('repaired', defect.resolvedAt);
  }
  return months;
}

const countBySeverity = (defects: StreetDefect[] = []): number[] =>
  SEVERITIES.map((severity) => defects.filter((defect) => defect.severity === severity).length);

function sectionsOf(
  index: StreetIndex,
  street: IndexedStreet,
  open: StreetDefect[],
  surveyedAt: Map<string, number | null>,
  now: number,
): StreetSection[] {
  const { lengthsM, piecesOf } = index.sectionsOf(street);
  const defectsIn = groupBy(open, (defect) => sectionAt(street.middles, defect));
  const pieces = [...piecesOf].flatMap(([id, own]) =>
    own.map((piece) => ({ ...piece, lastSurveyedAt: surveyedAt.get(id) ?? null })),
  );
  const piecesIn = groupBy(pieces, ({ section }) => section);
  return street.middles.map(toLatLng).map((middle, section) => {
    const lengthM = lengthsM[section] ?? 0;
    const own = piecesIn.get(section) ?? [];
    const openBySeverity = countBySeverity(defectsIn.get(section));
    const isSurveyed = isSurveyValid(lastSurveyOfRoads(own), now);
    return {
      ...middle,
      nearName: index.crossStreetAt(street, middle),
      lengthM: Math.round(lengthM),
      geometry: {
        type: 'MultiLineString',
        coordinates: own.map(({ line }) => batchesOf(line, 2) as Position[]),
      },
      openBySeverity,
      condition: conditionOfWear(wearOf(openBySeverity), lengthM, isSurveyed),
    };
  });
}

function commonestFirst<Item extends { type: string }, Figures>(
  items: Item[],
  figuresOf: (alike: Item[]) => Figures,
): ({ type: Item['type']; count: number } & Figures)[] {
  return [...groupBy(items, ({ type }): Item['type'] => type)]
    .map(([type, alike]) => ({ type, count: alike.length, ...figuresOf(alike) }))
    .sort((a, b) => b.count - a.count || (a.type < b.type ? -1 : 1));
}

async function detailOf(
  db: Queries,
  index: StreetIndex,
  street: IndexedStreet,
  starts: ReturnType<typeof monthsUpTo>,
  now: number,
): Promise<Omit<StreetDetail, keyof Street>> {
  const onStreet = isOneOf(
    db,
    'roadId',
    street.roads.map(({ id }) => id),
  );
  const [defects, assets, surveys] = await Promise.all([
    db
      .selectFrom('defects')
      .select(['type', ...COUNTED_COLUMNS])
      .where(onStreet)
      .execute(),
    db
      .selectFrom('assets')
      .select(['id', 'type', 'lastResult'])
      .where(onStreet)
      .where('retiredAt', 'is', null)
      .execute(),
    db
      .selectFrom('roads')
      .select(['id', 'lastSurveyedAt'])
      .where('streetId', '=', street.id)
      .execute(),
  ]);
  const orders = await db
    .selectFrom('workOrders')
    .select(['id', 'number', 'title', 'status', 'priority', 'dueDate'])
    .where(({ eb, or }) =>
      or([
        isOneOf(
          db,
          'id',
          defects.flatMap(({ openWorkOrderId }) => openWorkOrderId ?? []),
        ),
        isOneOf(
          db,
          'assetId',
          assets.map(({ id }) => id),
        ),
        eb('streetId', '=', street.id),
      ]),
    )
    .where('status', 'in', OPEN_ORDER_STATUSES)
    .orderBy('rank')
    .orderBy('number')
    .execute();
  const open = defects.filter(isOpenDefect);
  const openOn = groupBy(open, ({ roadId }) => roadId);
  const surveyedAt = new Map(surveys.map(({ id, lastSurveyedAt }) => [id, lastSurveyedAt]));
  return {
    roadClass:
      ROAD_CLASSES.find((each) => street.roads.some(({ roadClass }) => roadClass === each)) ??
      'local',
    roads: street.roads.map(({ id, roadClass, lengthM }) => ({
      ...{ id, roadClass, lengthM },
      openBySeverity: countBySeverity(openOn.get(id)),
      lastSurveyedAt: toTimestamp(surveyedAt.get(id) ?? null),
    })),
    sections: sectionsOf(index, street, open, surveyedAt, now),
    openByType: commonestFirst(open, () => ({})),
    pendingCount: open.filter(({ status }) => status === 'pending').length,
    backlogCount: open.filter(awaitsWorkOrder).length,
    months: historyOf(defects, starts),
    openOrderCount: orders.length,
    openOrders: orders.slice(0, ORDERS_LISTED),
    assetsByType: commonestFirst(assets, (alike) => ({
      failedCount: alike.filter(({ lastResult }) => lastResult === 'fail').length,
    })),
  };
}

/** In the order of `ids`. Unknown ids are left out. */
export async function loadStreetDetails(
  services: Services,
  { orgId, organization }: Reader,
  ids: readonly string[],
): Promise<StreetDetail[]> {
  const [db, now] = [services.database.read, services.now()];
  const index = await loadStreetIndex(db, orgId);
  const starts = monthsUpTo(now, organization.timeZone);
  const details: StreetDetail[] = [];
  for (const street of await loadStreets(services, orgId, ids)) {
    const indexed = index.get(street.id);
    if (indexed) details.push({ ...street, ...(await detailOf(db, index, indexed, starts, now)) });
  }
  return details;
}
