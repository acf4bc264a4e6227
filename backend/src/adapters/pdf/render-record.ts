import { buffer } from 'node:stream/consumers';
import { setImmediate as giveWay } from 'node:timers/promises';
import { BOTTOM, drawRule, LEFT, openPaper, pen, TOP, WIDTH, type Paper } from './paper';
import { drawFooter, drawHeading } from './render-report';
import { INK } from './report-sheet';

export interface RecordRow {
  /** A date, or the name of a fact. */
  label: string;
  text: string;
  /** Smaller, below the text. */
  detail?: string | undefined;
  /** JPEGs. */
  photos?: Buffer[];
}

export interface RecordSection {
  title: string;
  note?: string | undefined;
  rows: RecordRow[];
}

/** All that the record of one thing says, already in its language. */
export interface RecordSheet {
  language: string;
  organization: string;
  title: string;
  subtitle: string;
  scope: string;
  sections: RecordSection[];
  pageLabel(page: number, pages: number): string;
}

const LABEL_WIDTH = 132;
const TEXT = { x: LEFT + LABEL_WIDTH, width: WIDTH - LABEL_WIDTH };
const PHOTO = { width: 122, height: 92, gap: 6, across: 3 };
const PADDING = 5;

function needRoom(paper: Paper, height: number): void {
  if (paper.y + height > BOTTOM) paper.addPage();
}

function drawRow(paper: Paper, { label, text, detail, photos = [] }: RecordRow): void {
  needRoom(paper, 40 + (photos.length > 0 ? PHOTO.height : 0));
  const top = paper.y + PADDING;
  const page = paper.page;
  drawRule(paper, paper.y);
  pen(paper, 'regular', 9, INK.muted).text(label, LEFT, top, { width: LABEL_WIDTH - 8 });
  const labelEnd = paper.y;
  pen(paper, 'regular', 9.5).text(text, TEXT.x, top, TEXT);
  if (detail) pen(paper, 'regular', 8.5, INK.muted).text(detail, TEXT.x, paper.y + 1, TEXT);
  for (let first = 0; first < photos.length; first += PHOTO.across) {
    needRoom(paper, PHOTO.height + PHOTO.gap);
    const y = paper.y + PHOTO.gap;
    photos.slice(first, first + PHOTO.across).forEach((photo, at) =>
      paper.image(photo, TEXT.x + at * (PHOTO.width + PHOTO.gap), y, {
        fit: [PHOTO.width, PHOTO.height],
      }),
    );
    paper.y = y + PHOTO.height;
  }
  paper.y = Math.max(paper.y, paper.page === page ? labelEnd : 0) + PADDING;
}

/** An A4 PDF of dated rows. A long note runs on to the next page. */
export async function renderRecord(sheet: RecordSheet): Promise<Buffer> {
  const paper = openPaper(sheet.title, sheet.organization, sheet.language);
  const setMargins = (): void => {
    Object.assign(paper.page.margins, { top: TOP, bottom: paper.page.height - BOTTOM });
    paper.y = TOP;
  };
  setMargins();
  paper.on('pageAdded', setMargins);
  const box = { width: WIDTH };
  drawHeading(paper, { ...sheet, period: sheet.subtitle });

  for (const { title, note, rows } of sheet.sections) {
    needRoom(paper, 180);
    pen(paper, 'strong', 12).text(title, LEFT, paper.y + 18, box);
    if (note) pen(paper, 'regular', 9, INK.muted).text(note, LEFT, paper.y + 2, box);
    paper.y += PADDING;
    for (const row of rows) {
      drawRow(paper, row);
      await giveWay();
    }
  }

  const pages = paper.bufferedPageRange().count;
  for (let page = 1; page <= pages; page += 1) {
    paper.switchToPage(page - 1).margins.bottom = 0;
    drawFooter(paper, sheet.title, sheet.pageLabel(page, pages));
  }
  paper.end();
  return buffer(paper);
}
