import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type * as PdfJs from 'unpdf/pdfjs';
import { space } from '@/src/theme';
import type { PdfPagesProps } from './PdfPages';

type PdfDocument = PdfJs.PDFDocumentProxy;

// Drawn with PDF.js, since the browsers of phones show no PDF inside a page.
const RENDERER_URL = '/pdfjs.mjs';
const A4_WIDTH_POINTS = 595;
const A4 = { width: '100%', aspectRatio: '210 / 297', background: 'white' };

async function openPdf(uri: string): Promise<PdfDocument> {
  const renderer: typeof PdfJs = await import(/* @metro-ignore */ RENDERER_URL);
  const data = await (await fetch(uri)).arrayBuffer();
  return renderer.getDocument({ data, isEvalSupported: false }).promise;
}

function Page({
  pdf,
  number,
  onError,
}: { pdf: PdfDocument; number: number } & Pick<PdfPagesProps, 'onError'>): ReactNode {
  const surface = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    async function draw(canvas: HTMLCanvasElement): Promise<void> {
      const page = await pdf.getPage(number);
      const pixels = canvas.clientWidth * Math.max(2, window.devicePixelRatio);
      const viewport = page.getViewport({ scale: pixels / A4_WIDTH_POINTS });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      await page.render({ canvas, viewport }).promise;
      canvas.dataset.testid = 'report-page';
    }
    if (surface.current)
      draw(surface.current).catch((error: unknown) => surface.current && onError(error));
  }, [pdf, number, onError]);
  return <canvas ref={surface} style={A4} />;
}

export default function PdfPages({ uri, onError }: PdfPagesProps): ReactNode {
  const [pdf, setPdf] = useState<PdfDocument | null>(null);
  useEffect(() => {
    const opening = openPdf(uri);
    opening.then(setPdf, onError);
    return () => void opening.then((opened) => opened.destroy(), onError);
  }, [uri, onError]);

  if (!pdf) return null;
  return (
    <FlatList
      data={Array.from({ length: pdf.numPages }, (_, index) => index + 1)}
      keyExtractor={String}
      renderItem={({ item }) => <Page pdf={pdf} number={item} onError={onError} />}
      initialNumToRender={2}
      windowSize={5}
      tabIndex={0}
      contentContainerStyle={styles.pages}
    />
  );
}

const styles = StyleSheet.create({ pages: { gap: space.sm } });
