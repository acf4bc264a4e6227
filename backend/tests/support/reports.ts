import { randomUUID } from 'node:crypto';
import type { NewReport } from '@road-inspect/domain';
import { extractText } from 'unpdf';
import { expect } from 'vitest';
import type { TestClient } from './client';

export function reportRequest(fields: Partial<NewReport> = {}): NewReport {
  const period = { periodFrom: '2020-01-01', periodTo: '2999-12-31' };
  return { id: randomUUID(), template: 'defects_summary', ...period, ...fields };
}

export async function finishedReport(client: TestClient, id: string) {
  await expect.poll(async () => (await client.call('getReport', { id })).status).not.toBe('queued');
  return client.call('getReport', { id });
}

/** The text of each page, on one line. */
export async function pagesOfPdf(content: ArrayBuffer | Uint8Array) {
  const { text } = await extractText(new Uint8Array(content));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export async function generatedPages(url: string, client: TestClient, fields: Partial<NewReport>) {
  const { id } = await client.call('createReport', reportRequest(fields));
  const { fileUrl } = await finishedReport(client, id);
  return pagesOfPdf(await (await fetch(url + fileUrl)).arrayBuffer());
}
