import { boundsOfPositions, type Bounds, type Position } from '@road-inspect/domain';
import type { ImportKind } from '../adapters/database/tables/imports';
import { loadRoadIndex } from '../application/network/road-index';
import type { Services } from '../application/services';
import { readSetting, saveSetting } from '../application/settings';
import type { Field } from './column-names';
import { readDefectRows } from './defect-rows';
import type { Entry } from './entries';
import { refusal, type SkippedRow } from './faults';
import { beginImport, endImport, undoImport } from './journal';
import { readAssetRows, readRoadRows } from './network-rows';
import type { ReadOptions } from './options';
import { planImport, type Plan } from './plan';
import { startReading, type Reading } from './reading';
import { defectStore } from './stores/defect-store';
import { assetStore, roadStore } from './stores/network-stores';
import type { Store } from './stores/store';
import { writePlan, type WriteControls } from './write-plan';

export interface ImportRequest extends ReadOptions, WriteControls {
  kind: ImportKind;
  file: string;
  organization: { id: string; timeZone: string };
  dryRun?: boolean;
  /** Told how the file was understood, before anything is written. */
  onRead?: (columns: Map<Field, string>, notices: string[]) => void;
}

/** Each row of the file is in exactly one of these. */
export interface ImportResult {
  imported: number;
  updated: number;
  unchanged: number;
  skipped: SkippedRow[];
}

async function areaOfRoads({ database }: Services, orgId: string): Promise<Bounds | undefined> {
  const { items } = await loadRoadIndex(database.read, orgId);
  const corners = items.flatMap(({ bounds: [west, south, east, north] }): Position[] => [
    [west, south],
    [east, north],
  ]);
  return corners.length > 0 ? boundsOfPositions(corners) : undefined;
}

/** A function of its own, so that the file's cells are freed before the writing starts. */
async function readFile<Content>(
  services: Services,
  request: ImportRequest,
  readRows: (reading: Reading) => Entry<Content>[],
): Promise<{ entries: Entry<Content>[]; skipped: SkippedRow[] }> {
  const reading = await startReading(
    request.file,
    request,
    await areaOfRoads(services, request.organization.id),
  );
  const entries = readRows(reading);
  const { finder, notices, skipped } = reading;
  for (const field of Object.keys(request.map ?? {}) as Field[]) {
    if (!finder.wasSought(field))
      throw refusal(`--map ${field} has no use in this import of ${request.kind}.`);
  }
  if (finder.inferred.size > 0) {
    const choices = [...finder.inferred].map((field) => `${field}=${finder.used.get(field)}`);
    notices.unshift(`Told by their values: ${choices.join(', ')}. Change one with --map.`);
  }
  request.onRead?.(finder.used, notices);
  return { entries, skipped };
}

async function saveEntries<Content>(
  services: Services,
  request: ImportRequest,
  store: Store<Content>,
  entries: Entry<Content>[],
): Promise<Plan<Content>> {
  const { database } = services;
  const orgId = request.organization.id;
  const idSets = `import id sets ${orgId} ${request.kind}`;
  const idSetCount = async (): Promise<number> =>
    Number((await readSetting(database, idSets)) ?? 1);
  const destination = { db: database.read, orgId, store };
  if (request.dryRun) return planImport(destination, entries, await idSetCount());

  const run = await beginImport(services, orgId, request.kind);
  let written: Plan<Content>;
  try {
    const known = await idSetCount();
    const plan = await planImport(destination, entries, known);
    if (plan.idSet > known) await saveSetting(database, idSets, String(plan.idSet));
    written = await writePlan(services, run, store, plan, request);
  } catch (error) {
    // If the database is out of reach for this too, a server or the next command undoes the import.
    await undoImport(services, run).catch(() => undefined);
    throw error;
  }
  await endImport(services, run);
  return written;
}

export function importFile(services: Services, request: ImportRequest): Promise<ImportResult> {
  async function importAs<Content>(
    store: Store<Content>,
    readRows: (reading: Reading) => Entry<Content>[],
  ): Promise<ImportResult> {
    const { entries, skipped } = await readFile(services, request, readRows);
    const plan = await saveEntries(services, request, store, entries);
    return {
      imported: plan.added.length,
      updated: plan.changed.length,
      unchanged: plan.unchanged,
      skipped: skipped.concat(plan.skipped).sort((first, second) => first.row - second.row),
    };
  }

  switch (request.kind) {
    case 'roads':
      return importAs(roadStore, readRoadRows);
    case 'assets':
      return importAs(assetStore, readAssetRows);
    case 'defects':
      return importAs(defectStore, (reading) =>
        readDefectRows(reading, request.organization.timeZone, services.now()),
      );
  }
}
