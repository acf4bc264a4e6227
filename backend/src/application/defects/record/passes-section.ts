import { DAY_MS, type Pass } from '@road-inspect/domain';
import type { RecordRow, RecordSection } from '../../../adapters/pdf/render-record';
import { passesAt } from '../../coverage/pass-records';
import { fillIn } from '../../reports/report-words';
import type { RecordScope } from './record-scope';

const LISTED_AFTER = 30;
const LISTED_BEFORE = 10;
const YEAR_MS = 365 * DAY_MS;

/** A claim asks when the road was last inspected, so the passes from before the defect was known come too. */
export async function passesSection({
  services,
  organization,
  defect,
  words,
  formatTime,
}: RecordScope): Promise<RecordSection> {
  const seenAt = Date.parse(defect.firstSeenAt);
  const between = (from: number, to: number): Promise<Pass[]> =>
    passesAt(services.database.read, organization, defect, [from, to]);
  const [before, after] = [
    await between(seenAt - YEAR_MS, seenAt - 1),
    await between(seenAt, Number.MAX_SAFE_INTEGER),
  ];
  const rowOf = ({ passedAt, by, name }: Pass): RecordRow => ({
    label: formatTime(passedAt),
    text: `${by === 'camera' ? words.passByCamera : words.passByPatrol} · ${name}`,
  });
  const rows = [
    ...before
      .slice(0, LISTED_BEFORE)
      .reverse()
      .map((pass) => ({ ...rowOf(pass), detail: words.passBefore })),
    ...after.slice(0, LISTED_AFTER).reverse().map(rowOf),
  ];
  const counts = { shown: `${rows.length}`, total: `${before.length + after.length}` };
  return {
    title: words.passes,
    note: rows.length > 0 ? fillIn(words.passesNote, counts) : words.noPasses,
    rows,
  };
}
