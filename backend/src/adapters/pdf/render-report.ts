import { buffer } from 'node:stream/consumers';
import { BOTTOM, LEFT, openPaper, pen, TOP, WIDTH, type Paper } from './paper';
import { INK, type Chart, type Figure, type ReportSheet } from './report-sheet';
import { drawTable } from './report-table';

const SECTION_GAP = 22;
const TILE = { height: 54, gap: 8, padding: 10 };
const BAR = { step: 18, thickness: 9, labelShare: 0.43, figureWidth: 44 };
const CHART_GAP = 24;

// Each part draws from the height it is given and returns where it ends.

export function drawHeading(
  paper: Paper,
  {
    organization,
    title,
    period,
    scope,
  }: Pick<ReportSheet, 'organization' | 'title' | 'period' | 'scope'>,
): number {
  paper.rect(LEFT, TOP, 28, 3).fill(INK.accent);
  const box = { width: WIDTH };
  pen(paper, 'strong', 10, INK.muted).text(organization, LEFT, TOP + 14, box);
  pen(paper, 'strong', 24).text(title, LEFT, paper.y + 4, box);
  pen(paper, 'regular', 13).text(period, LEFT, paper.y + 2, box);
  pen(paper, 'regular', 9, INK.muted).text(scope, LEFT, paper.y + 8, box);
  return paper.y;
}

function drawTotals(
  paper: Paper,
  { formatNumber }: ReportSheet,
  totals: Figure[],
  y: number,
): number {
  const step = (WIDTH + TILE.gap) / totals.length;
  totals.forEach(({ label, value, colour }, at) => {
    const x = LEFT + at * step;
    const box = { width: step - TILE.gap - TILE.padding };
    paper.roundedRect(x, y, step - TILE.gap, TILE.height, 6).fill(INK.wash);
    pen(paper, 'regular', 8.5, INK.muted).text(label, x + TILE.padding, y + 9, box);
    pen(paper, 'strong', 16, colour).text(formatNumber(value), x + TILE.padding, y + 24, box);
  });
  return y + TILE.height;
}

function drawCharts(
  paper: Paper,
  { formatNumber }: ReportSheet,
  charts: Chart[],
  y: number,
): number {
  const step = (WIDTH + CHART_GAP) / charts.length;
  const labelWidth = (step - CHART_GAP) * BAR.labelShare;
  const track = step - CHART_GAP - labelWidth - BAR.figureWidth;
  function drawChart({ title, bars }: Chart, x: number): number {
    pen(paper, 'strong', 11).text(title, x, y);
    const longest = Math.max(1, ...bars.map(({ value }) => value));
    let top = y + SECTION_GAP;
    for (const { label, value, colour = INK.bar } of bars) {
      const start = x + labelWidth;
      const length = value === 0 ? 0 : Math.max(1, (track * value) / longest);
      pen(paper, 'regular', 8.5).text(label, x, top, {
        width: labelWidth,
        height: BAR.step,
        ellipsis: true,
      });
      paper.rect(start, top + 1, track, BAR.thickness).fill(INK.wash);
      paper.rect(start, top + 1, length, BAR.thickness).fill(colour);
      pen(paper, 'strong', 8.5).text(formatNumber(value), start + track, top, {
        width: BAR.figureWidth,
        align: 'right',
      });
      top += BAR.step;
    }
    return top;
  }
  return Math.max(y, ...charts.map((chart, at) => drawChart(chart, LEFT + at * step)));
}

export function drawFooter(paper: Paper, title: string, pageLabel: string): void {
  const y = BOTTOM + 20;
  pen(paper, 'regular', 8, INK.muted)
    .text(title, LEFT, y, { lineBreak: false })
    .text(pageLabel, LEFT, y, { width: WIDTH, align: 'right' });
}

/** An A4 PDF. `giveWay` is awaited every few milliseconds of work. */
export async function renderReport(
  sheet: ReportSheet,
  giveWay: () => Promise<void>,
): Promise<Buffer> {
  const paper = openPaper(sheet.title, sheet.organization, sheet.language);
  let y = drawHeading(paper, sheet) + SECTION_GAP;
  await giveWay();
  for (const { title, totals, charts } of sheet.summaries) {
    if (title) y = pen(paper, 'strong', 13).text(title, LEFT, y, { width: WIDTH }).y + TILE.gap;
    y = drawTotals(paper, sheet, totals, y) + SECTION_GAP / 2;
    y = drawCharts(paper, sheet, charts, y) + SECTION_GAP / 2;
  }
  pen(paper, 'regular', 9, INK.muted).text(sheet.tableNote, LEFT, y, { width: WIDTH });
  if (sheet.table.rowCount > 0) await drawTable(paper, sheet.table, paper.y + 8, giveWay);

  const pages = paper.bufferedPageRange().count;
  for (let page = 1; page <= pages; page += 1) {
    paper.switchToPage(page - 1);
    drawFooter(paper, `${sheet.title} · ${sheet.period}`, sheet.pageLabel(page, pages));
    await giveWay();
  }
  paper.end();
  return buffer(paper);
}
