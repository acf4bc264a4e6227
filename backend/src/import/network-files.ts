import type { NewAsset, NewRoad } from '../application/network/save-network';
import { withExternalIds, type Entry } from './entries';
import type { SkippedRow } from './faults';
import { readAssetRows, readRoadRows } from './network-rows';
import { startReading, type Reading } from './reading';

export interface FileRecords<Record> {
  records: Record[];
  skipped: SkippedRow[];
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
