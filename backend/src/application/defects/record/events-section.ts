import { readFile } from 'node:fs/promises';
import { defectNumberText, type DefectHistoryEntry } from '@road-inspect/domain';
import { thumbnailKeyOf } from '../../../adapters/media/media-store';
import type { RecordRow, RecordSection } from '../../../adapters/pdf/render-record';
import { fillIn, REPORT_WORDS } from '../../reports/report-words';
import { loadHistory, loadSightings } from '../defect-detail';
import { photosOf } from '../sighting-summary';
import { positionText, severityText, type RecordScope } from './record-scope';

/** A defect on a bus route is seen every day. Past twice this many, the events in the middle are listed without photos. */
const PICTURED_AT_EACH_END = 30;

type Event = Omit<RecordRow, 'label' | 'photos'> & { at: number; photoKeys: string[] };

const joined = (parts: unknown[], separator = ' · '): string =>
  parts.filter(Boolean).join(separator);
const keysOf = (photos: readonly { key: string }[] = []): string[] => photos.map(({ key }) => key);

function remarksOf(scope: RecordScope, entry: DefectHistoryEntry): string {
  const { terms, language } = scope;
  const { reason, type, severity, position, before = {} } = entry;
  const reasons = new Map(
    Object.entries(entry.action === 'withdrawn' ? terms.withdrawReason : terms.rejectReason),
  );
  const change = (from: unknown, to: unknown): string => joined([from, to], ' → ');
  return joined(
    [
      reason && (reasons.get(reason) ?? reason),
      type && change(before.type && terms.defectType[before.type], terms.defectType[type]),
      severity && `${REPORT_WORDS[language].severity} ${change(before.severity, severity)}`,
      position && change(before.position && positionText(before.position), positionText(position)),
      entry.note,
      entry.superseded && terms.defectAction.superseded,
    ],
    '\n',
  );
}

async function sightingsAndDecisions(scope: RecordScope): Promise<Event[]> {
  const { services, defect, words, terms, language } = scope;
  const history = await loadHistory(services, defect);
  const sightings = await loadSightings(services, defect.id, Number.MAX_SAFE_INTEGER);
  const percent = new Intl.NumberFormat(language, { style: 'percent' });
  const seenKeys = new Set(sightings.flatMap(({ photos }) => keysOf(photos)));
  const confirmedAt = new Set(
    history.filter(({ action }) => action === 'confirmed').map(({ at }) => at),
  );

  // An order's steps come from its own timeline, and a detection is its sighting.
  const decisions = history
    .filter(
      ({ action, workOrderId }) =>
        !workOrderId && (action !== 'detected' || sightings.length === 0),
    )
    .map((entry) => ({
      at: Date.parse(entry.at),
      text: joined([
        terms.defectAction[entry.action],
        defectNumberText(entry.other?.number),
        entry.actorName,
      ]),
      detail: remarksOf(scope, entry),
      photoKeys: ['reported', 'detected'].includes(entry.action)
        ? defect.photoKeys.filter((key) => !seenKeys.has(key))
        : keysOf(entry.photos),
    }));
  const seen = sightings
    .filter(({ confidence, seenAt }) => confidence !== null || !confirmedAt.has(seenAt))
    .map(({ seenAt, confidence, severity, byName, photos }) => ({
      at: Date.parse(seenAt),
      text: confidence === null ? joined([words.seenOnSite, byName]) : words.seenByAi,
      detail: joined([
        `${REPORT_WORDS[language].severity} ${severityText(scope, severity)}`,
        confidence !== null && fillIn(words.confidence, { percent: percent.format(confidence) }),
      ]),
      photoKeys: keysOf(photos),
    }));
  return [...seen, ...decisions];
}

async function orderSteps({ services, defect, words, terms }: RecordScope): Promise<Event[]> {
  const db = services.database.read;
  const orders = await db
    .selectFrom('workOrders')
    .innerJoin('users', 'users.id', 'createdBy')
    .select(['number', 'title', 'workOrders.createdAt', 'displayName'])
    .where('defectId', '=', defect.id)
    .execute();
  const steps = await db
    .selectFrom('milestones')
    .innerJoin('workOrders', 'workOrders.id', 'workOrderId')
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll('milestones')
    .select(['number', 'displayName'])
    .where('defectId', '=', defect.id)
    .orderBy('orderVersion')
    .execute();
  const nameOf = (number: number): string => fillIn(words.order, { number: `${number}` });
  return [
    ...orders.map(({ number, title, createdAt, displayName }) => ({
      at: createdAt,
      text: joined([terms.defectAction.ordered, `#${number}`, displayName]),
      detail: title,
      photoKeys: [],
    })),
    ...steps
      .filter(
        (step) => step.status !== step.previousStatus || step.note !== '' || step.photos !== '[]',
      )
      .map((step) => ({
        at: step.createdAt,
        text: joined([nameOf(step.number), terms.orderStatus[step.status], step.displayName]),
        detail: step.note,
        photoKeys: keysOf(photosOf(step)),
      })),
  ];
}

export async function eventsSection(scope: RecordScope): Promise<RecordSection> {
  const { services, words, formatTime } = scope;
  const events = [...(await sightingsAndDecisions(scope)), ...(await orderSteps(scope))].sort(
    (a, b) => a.at - b.at,
  );
  const unpictured = new Set(
    events
      .filter(({ photoKeys }) => photoKeys.length > 0)
      .slice(PICTURED_AT_EACH_END, -PICTURED_AT_EACH_END),
  );
  const rows: RecordRow[] = [];
  for (const event of events) {
    const keys = unpictured.has(event) ? [] : event.photoKeys;
    const photos = await Promise.all(
      keys.map((key) => readFile(services.media.pathOf(thumbnailKeyOf(key)))),
    );
    rows.push({ label: formatTime(event.at), text: event.text, detail: event.detail, photos });
  }
  const note =
    unpictured.size > 0 ? fillIn(words.photosCut, { count: `${PICTURED_AT_EACH_END}` }) : undefined;
  return { title: words.events, note, rows };
}
