import {
  defectNumberText,
  distanceM,
  NEARBY_RADIUS_M,
  responseDeadlineOf,
  TERMS,
  wordPlace,
  type OutputOf,
  type ParsedInputOf,
} from '@road-inspect/domain';
import { batchesOf } from '../../../adapters/database/batches';
import { mediaKeyFor } from '../../../adapters/media/media-store';
import {
  renderRecord,
  type RecordRow,
  type RecordSection,
} from '../../../adapters/pdf/render-record';
import type { Caller } from '../../accounts/callers';
import { fillIn, REPORT_WORDS } from '../../reports/report-words';
import type { Services } from '../../services';
import { loadDefect, loadDefects } from '../defect-records';
import { defectsAround } from '../search';
import { eventsSection } from './events-section';
import { passesSection } from './passes-section';
import { positionText, severityText, statusText, type RecordScope } from './record-scope';
import WORDS from './words.json';

async function summarySection(scope: RecordScope): Promise<RecordSection> {
  const { services, organization, defect, language, words, terms, formatTime } = scope;
  const labels = REPORT_WORDS[language];
  const { resolvedAt } = await services.database.read
    .selectFrom('defects')
    .select('resolvedAt')
    .where('id', '=', defect.id)
    .executeTakeFirstOrThrow();
  const [repair] = await loadDefects(
    services,
    organization.id,
    defect.failedRepairOf ? [defect.failedRepairOf] : [],
  );
  const deadline = responseDeadlineOf(defect, organization.intervals);
  const fact = (label: string, text: string | null, detail?: string): RecordRow[] =>
    text ? [{ label, text, detail }] : [];
  return {
    title: words.summary,
    rows: [
      fact(labels.street, wordPlace(defect, terms.place)),
      fact(labels.position, positionText(defect)),
      fact(words.reference, defect.reference),
      fact(
        labels.severity,
        severityText(scope, defect.severity),
        defect.worsenedTo ? fillIn(words.worse, { severity: `${defect.worsenedTo}` }) : undefined,
      ),
      fact(labels.status, statusText(scope, defect)),
      fact(
        labels.firstSeen,
        formatTime(defect.firstSeenAt),
        repair && fillIn(words.failedRepair, { number: `${defectNumberText(repair.number)}` }),
      ),
      fact(words.lastSeen, formatTime(defect.lastSeenAt)),
      fact(words.deadline, deadline === null ? null : formatTime(deadline), words.deadlineNote),
      fact(terms.defectAction.resolved, resolvedAt === null ? null : formatTime(resolvedAt)),
      fact(words.note, defect.note),
    ].flat(),
  };
}

async function nearbySection(scope: RecordScope): Promise<RecordSection> {
  const { services, defect, words, terms, formatTime } = scope;
  const around = await defectsAround(
    services.database.read,
    defect.orgId,
    [defect],
    NEARBY_RADIUS_M,
  );
  const others = around
    .filter(({ id }) => id !== defect.id)
    .sort((a, b) => a.firstSeenAt - b.firstSeenAt);
  const rows: RecordRow[] = [];
  for (const batch of batchesOf(others))
    for (const [at, other] of (
      await loadDefects(
        services,
        defect.orgId,
        batch.map(({ id }) => id),
      )
    ).entries()) {
      const resolvedAt = batch[at]?.resolvedAt;
      const distance = fillIn(words.metres, { distance: distanceM(defect, other).toFixed(0) });
      rows.push({
        label: formatTime(other.firstSeenAt),
        text: [
          defectNumberText(other.number),
          terms.defectType[other.type],
          severityText(scope, other.severity),
          distance,
        ].join(' · '),
        detail: resolvedAt
          ? `${terms.defectAction.resolved}: ${formatTime(resolvedAt)}`
          : statusText(scope, other),
      });
    }
  return {
    title: fillIn(words.nearby, { distance: `${NEARBY_RADIUS_M}` }),
    note: rows.length > 0 ? words.nearbyNote : words.noneNearby,
    rows,
  };
}

/** In the order in which they are printed. */
const SECTIONS: ((scope: RecordScope) => Promise<RecordSection>)[] = [
  summarySection,
  eventsSection,
  passesSection,
  nearbySection,
];

/** No record names the file, so it is cleaned away with other unused media. */
export async function makeDefectRecord(
  services: Services,
  { orgId, organization, user }: Caller,
  { id, language = user.language ?? 'en' }: ParsedInputOf<'createDefectRecord'>,
): Promise<OutputOf<'createDefectRecord'>> {
  const defect = await loadDefect(services, orgId, id);
  const { name, timeZone, simulated } = organization;
  const [words, terms, labels] = [WORDS[language], TERMS[language], REPORT_WORDS[language]];
  const times = new Intl.DateTimeFormat(language, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  const formatTime = (time: string | number): string => times.format(new Date(time));
  const scope = { services, organization, defect, language, words, terms, formatTime };
  const number = `${defectNumberText(defect.number)}`;

  const content = await renderRecord({
    language,
    organization: simulated ? `${name} · ${labels.simulated}` : name,
    title: fillIn(words.title, { number }),
    subtitle: terms.defectType[defect.type],
    scope: fillIn(labels.asOf, { date: formatTime(services.now()), timeZone }),
    sections: await Promise.all(SECTIONS.map((section) => section(scope))),
    pageLabel: (page, pages) => fillIn(labels.page, { page: `${page}`, pages: `${pages}` }),
  });
  const key = mediaKeyFor(orgId, content, 'pdf');
  await services.media.save(key, content);
  return { fileUrl: services.urls.urlFor(key), fileName: `defect_${number}.pdf` };
}
