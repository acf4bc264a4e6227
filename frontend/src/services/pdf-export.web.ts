import type { ReportFile } from '@/src/application/reports/report-files';

export async function sharePdf({ uri, name }: ReportFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** The browser's own PDF viewer prints it. */
export async function printPdf({ uri }: ReportFile): Promise<void> {
  window.open(uri);
}
