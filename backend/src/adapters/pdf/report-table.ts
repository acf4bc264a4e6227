import { BOTTOM, drawRule, LEFT, pen, TOP, WIDTH, type Paper } from './paper';
import { INK, type Table } from './report-sheet';

const FONT_SIZE = 8;
const LINE = 10;
const PADDING = 4;
const MAX_LINES = 3;
const ROWS_PER_STRETCH = 10;

interface Column {
  x: number;
  width: number;
}

function layOut({ columns }: Table): Column[] {
  const unit = WIDTH / columns.reduce((sum, { width }) => sum + width, 0);
  let edge = LEFT;
  return columns.map(({ width }) => {
    const column = { x: edge + PADDING, width: width * unit - 2 * PADDING };
    edge += width * unit;
    return column;
  });
}

function linesNeeded(paper: Paper, text: string, width: number): number {
  if (paper.widthOfString(text) <= width) return 1;
  return Math.min(MAX_LINES, Math.round(paper.heightOfString(text, { width }) / LINE));
}

function heightOf(paper: Paper, columns: Column[], cells: string[]): number {
  const lines = columns.map(({ width }, at) => linesNeeded(paper, cells[at] ?? '', width));
  return Math.max(...lines) * LINE + 2 * PADDING;
}

function drawCells(
  paper: Paper,
  columns: Column[],
  cells: string[],
  y: number,
  height: number,
): void {
  columns.forEach(({ x, width }, at) => {
    const box = { width, height: height - 2 * PADDING + 1, ellipsis: true };
    paper.text(cells[at] ?? '', x, y + PADDING, box);
  });
}

/** Draws from `startY` over as many pages as it takes, with the headings on each. */
export async function drawTable(
  paper: Paper,
  table: Table,
  startY: number,
  giveWay: () => Promise<void>,
): Promise<void> {
  const columns = layOut(table);
  const headings = table.columns.map(({ title }) => title);
  function drawHeadings(top: number): number {
    const height = heightOf(pen(paper, 'strong', FONT_SIZE), columns, headings);
    paper.rect(LEFT, top, WIDTH, height).fill(INK.wash);
    drawCells(pen(paper, 'strong', FONT_SIZE), columns, headings, top, height);
    return top + height;
  }

  let y = drawHeadings(startY);
  let drawn = 0;
  for (const row of table.rows()) {
    const cells = row.map((text) => text.replace(/[\s\p{Cc}]+/gu, ' '));
    const height = heightOf(pen(paper, 'regular', FONT_SIZE), columns, cells);
    if (y + height > BOTTOM) {
      paper.addPage();
      y = drawHeadings(TOP);
    }
    drawCells(pen(paper, 'regular', FONT_SIZE), columns, cells, y, height);
    y += height;
    drawRule(paper, y);
    drawn += 1;
    if (drawn % ROWS_PER_STRETCH === 0) await giveWay();
  }
}
