import type { NewAsset, NewRoad } from '../application/network/save-network';
import type { Entry } from './entries';
import type { SkippedRow } from './faults';
import { readAssetRows, readRoadRows } from './network-rows';
import { startReading, type Reading } from './reading';

export interface FileRecords<Record> {
  records: Record[];
  skipped: SkippedRow[];
}

export function withExternalIds<Content>(
  entries: Entry<Content>[],
): (Content & { externalId: string })[] {
  return entries.map(({ key, content }) => ({ externalId: key, ...content }));
}

async function readRecords<Content>(
  file: string,
  readRows: (reading: Reading) => Entry<Content>[],
): Promise<FileRecords<Content & { externalId: string }>> {
  const reading = await startReading(file, {});
  return { records: withExternalIds(readRows(reading)), skipped: reading.skipped };
}

export function readRoads(file: string): Promise<FileRecords<NewRoad>> {
  return readRecords(file, readRoadRows);
}

export function readAssets(file: string): Promise<FileRecords<NewAsset>> {
  return readRecords(file, readAssetRows);
}
