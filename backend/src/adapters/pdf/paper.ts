import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';
import { INK } from './report-sheet';

export type Paper = PDFKit.PDFDocument;

// A4, in points.
export const LEFT = 42;
export const WIDTH = 595.28 - 2 * LEFT;
export const TOP = 46;
export const BOTTOM = 841.89 - 58;

const { resolve } = createRequire(import.meta.url);
// PDF's built-in fonts have no Greek or Cyrillic.
const FONTS = {
  regular: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  strong: resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

export function openPaper(title: string, author: string, language: string): Paper {
  const paper = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    lang: language,
    displayTitle: true,
    info: { Title: title, Author: author, Creator: 'Road Inspect' },
  });
  for (const [name, path] of Object.entries(FONTS)) paper.registerFont(name, path);
  return paper;
}

export function pen(
  paper: Paper,
  font: keyof typeof FONTS,
  size: number,
  colour: string = INK.text,
): Paper {
  return paper.font(font).fontSize(size).fillColor(colour);
}

export function drawRule(paper: Paper, y: number, colour: string = INK.rule): void {
  paper.rect(LEFT, y, WIDTH, 0.5).fill(colour);
}
