import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { ReportFile } from '@/src/application/reports/report-files';

export function sharePdf({ uri, name }: ReportFile): Promise<void> {
  return shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}

export async function printPdf({ uri }: ReportFile): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    // iOS rejects when the user only closes the print dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
