import { LANGUAGES, LIMITS } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { REPORT_WORDS } from '../../src/application/reports/report-words';
import { tallyRows } from '../../src/application/reports/tally';

test('100,000 rows are all counted, the worst are listed, and others get a turn all the way', async () => {
  let turns = 0;
  const { total, countOf, listed } = await tallyRows<number>({
    readAfter: async (last = 0, limit) =>
      Array.from({ length: Math.min(limit, 100_000 - last) }, (_, at) => last + at + 1),
    labelsOf: (row) => [row % 4 === 0 ? 'fourth' : 'other'],
    tableOrder: (first, second) => second - first,
    giveWay: async () => void (turns += 1),
  });
  expect([total, countOf('fourth'), countOf('unseen')]).toEqual([100_000, 25_000, 0]);
  expect([listed.length, listed[0]]).toEqual([LIMITS.reportRows, 100_000]);
  expect(turns).toBeGreaterThanOrEqual(200);
});

test.each(LANGUAGES)('the words of reports in %s keep every placeholder', (language) => {
  const placeholders = (words: object) =>
    JSON.stringify(words)
      .match(/{{\w+}}/g)!
      .sort();
  expect(placeholders(REPORT_WORDS[language])).toEqual(placeholders(REPORT_WORDS.en));
});
