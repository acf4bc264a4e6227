import {
  addDays,
  dateInZone,
  startOfDateInZone,
  TERMS,
  type ReportTemplate,
} from '@road-inspect/domain';
import type { ReportRow } from '../../adapters/database/tables/reports';
import { mediaKeyFor } from '../../adapters/media/media-store';
import { renderReport } from '../../adapters/pdf/render-report';
import type { Services } from '../services';
import { summarizeDefects } from './defects-summary';
import type { ReportBody, ReportScope } from './report-scope';
import { fillIn, REPORT_WORDS } from './report-words';
import { summarizeWorkOrders } from './work-order-status';

const TEMPLATES: Record<ReportTemplate, (scope: ReportScope) => Promise<ReportBody>> = {
  defects_summary: summarizeDefects,
  work_order_status: summarizeWorkOrders,
};

/** Makes and stores a report's PDF, and returns its media key. */
export async function makeReportFile(
  services: Services,
  { orgId, template, language, periodFrom, periodTo }: ReportRow,
  giveWay: () => Promise<void>,
): Promise<string> {
  const { name, timeZone, simulated } = await services.database.read
    .selectFrom('organizations')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const words = REPORT_WORDS[language];
  const terms = TERMS[language];
  const numbers = new Intl.NumberFormat(language);
  const dates = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeZone: 'UTC' });
  const longDates = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' });
  const formatDate = (date: string): string => dates.format(Date.parse(date));

  const today = dateInZone(services.now(), timeZone);

  const { recordCount, asOf, ...body } = await TEMPLATES[template]({
    services,
    orgId,
    timeZone,
    start: startOfDateInZone(periodFrom, timeZone),
    end: startOfDateInZone(addDays(periodTo, 1), timeZone),
    lastDate: periodTo < today ? periodTo : today,
    today,
    words,
    terms,
    formatDate,
    giveWay,
  });
  const { scope, order } = words.templates[template];
  const cut = fillIn(words.tableCut, {
    listed: numbers.format(body.table.rowCount),
    total: numbers.format(recordCount),
  });
  const tableNote = body.table.rowCount < recordCount ? `${order} ${cut}` : order;

  const content = await renderReport(
    {
      ...body,
      language,
      organization: simulated === 1 ? `${name} · ${words.simulated}` : name,
      title: terms.reportTemplate[template],
      period: longDates.formatRange(Date.parse(periodFrom), Date.parse(periodTo)),
      scope: `${scope} ${fillIn(words.asOf, { date: formatDate(asOf), timeZone })}`,
      tableNote: recordCount === 0 ? words.nothing : tableNote,
      formatNumber: (value) => numbers.format(value),
      pageLabel: (page, pages) => fillIn(words.page, { page: `${page}`, pages: `${pages}` }),
    },
    giveWay,
  );
  const key = mediaKeyFor(orgId, content, 'pdf');
  await services.media.save(key, content);
  return key;
}
