import { basename } from 'node:path';
import { boundsOfPositions, type Bounds, type Position } from '@road-inspect/domain';
import type { ImportKind, ImportRow } from '../adapters/database/tables/imports';
import { loadRoadIndex } from '../application/network/road-index';
import type { Services } from '../application/services';
import { readSetting, saveSetting } from '../application/settings';
import type { Field } from './column-names';
import { readDefectRows } from './defect-rows';
import { idIn, type Entry } from './entries';
import { CUT_SHORT, refusal, type SkippedRow } from './faults';
import { beginImport, endImport, finishImport, undoImport } from './journal';
import { readAssetRows, readRoadRows } from './network-rows';
import type { ReadOptions } from './options';
import { planDefects } from './plans/defect-plan';
import { planNetwork, type KnownIds } from './plans/network-plan';
import type { Plan, Unmentioned } from './plans/plan';
import { startReading, type Reading } from './reading';
import { assetKind } from './stores/asset-kind';
import { defectStore } from './stores/defect-store';
import { assetStore, roadStore } from './stores/network-store';
import { roadKind } from './stores/road-kind';
import type { Store } from './stores/store';
import { writePlan, type WriteControls } from './write-plan';

export interface ImportRequest extends ReadOptions, WriteControls {
  kind: ImportKind;
  file: string;
  organization: { id: string; timeZone: string };
  dryRun?: boolean;
  /** Retires the roads or assets that the file no longer has. */
  replace?: boolean;
  /** Told which those are, before anything is written. */
  onUnmentioned?: (records: Unmentioned[]) => void;
  /** Told how the file was understood, before anything is written. */
  onRead?: (columns: Map<Field, string>, notices: string[]) => void;
}

/** Each row of the file is in exactly one of the first four. */
export interface ImportResult {
  imported: number;
  updated: number;
  unchanged: number;
  skipped: SkippedRow[];
  /** Roads or assets that the file does not have, and that stay. Left out when there are none. */
  notMentioned?: number;
  /** With `replace`. */
  retired?: number;
}

interface FileContents<Content> {
  entries: Entry<Content>[];
  skipped: SkippedRow[];
  skippedIds: Set<string>;
}

/** The three stages of importing one kind of record. */
interface Importer<Content> {
  read(reading: Reading): Entry<Content>[];
  plan(entries: Entry<Content>[], known: KnownIds): Promise<Plan<Content>>;
  store: Store<Content>;
}

export async function areaOfRoads(
  { database }: Services,
  orgId: string,
): Promise<Bounds | undefined> {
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
): Promise<FileContents<Content>> {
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
  if (
    request.replace &&
    (entries.length === 0 || skipped.some(({ reason }) => reason === CUT_SHORT))
  )
    throw refusal(
      '--replace needs a whole file, and this one is cut short or has no row that can be read.',
    );
  if (finder.inferred.size > 0) {
    const choices = [...finder.inferred].map((field) => `${field}=${finder.used.get(field)}`);
    notices.unshift(`Told by their values: ${choices.join(', ')}. Change one with --map.`);
  }
  request.onRead?.(finder.used, notices);
  const idColumn = finder.columns.find(({ name }) => name === finder.used.get('id'));
  const skippedRows = new Set(skipped.map(({ row }) => row));
  const skippedIds = reading.table.rows
    .filter(({ row }) => skippedRows.has(row))
    .map((row) => idIn(idColumn, row));
  return { entries, skipped, skippedIds: new Set(skippedIds.filter(Boolean)) };
}

async function importWith<Content>(
  services: Services,
  request: ImportRequest,
  importer: Importer<Content>,
): Promise<ImportResult> {
  const { database } = services;
  const orgId = request.organization.id;
  const { entries, skipped, skippedIds } = await readFile(services, request, importer.read);

  async function carryOut(run?: ImportRow): Promise<ImportResult> {
    const idSets = `import id sets ${orgId} ${request.kind}`;
    const idSetCount = Number((await readSetting(database, idSets)) ?? 1);
    const plan = await importer.plan(entries, { idSetCount, skippedIds });
    request.onUnmentioned?.(plan.unmentioned);
    const retired = plan.unmentioned
      .filter(({ isEdited }) => request.replace && !isEdited)
      .map(({ id }) => id);
    let declined: SkippedRow[] = [];
    // One that changes nothing is not the import that `import undo` should take back.
    if (run && plan.added.length + plan.changed.length + retired.length > 0) {
      if (plan.idSet > idSetCount) await saveSetting(database, idSets, String(plan.idSet));
      declined = await writePlan(services, run, importer.store, { ...plan, retired }, request);
      await finishImport(services, run, basename(request.file));
    }
    const notMentioned = plan.unmentioned.length - retired.length;
    return {
      imported: plan.added.length,
      updated: plan.changed.length - declined.length,
      unchanged: plan.unchanged,
      skipped: skipped
        .concat(plan.skipped, declined)
        .sort((first, second) => first.row - second.row),
      ...(notMentioned > 0 && { notMentioned }),
      ...(request.replace && { retired: retired.length }),
    };
  }

  if (request.dryRun) return carryOut();
  const run = await beginImport(services, orgId, request.kind);
  const result = await carryOut(run).catch(async (error: unknown) => {
    // If the database is out of reach for this too, a server or the next command undoes the import.
    await undoImport(services, run).catch(() => undefined);
    throw error;
  });
  await endImport(services, run);
  return result;
}

export function importFile(services: Services, request: ImportRequest): Promise<ImportResult> {
  const { read: db } = services.database;
  const { id: orgId, timeZone } = request.organization;
  switch (request.kind) {
    case 'roads':
      return importWith(services, request, {
        read: readRoadRows,
        plan: (entries, known) => planNetwork(roadKind, db, orgId, entries, known),
        store: roadStore,
      });
    case 'assets':
      return importWith(services, request, {
        read: readAssetRows,
        plan: (entries, known) => planNetwork(assetKind, db, orgId, entries, known),
        store: assetStore,
      });
    case 'defects':
      return importWith(services, request, {
        read: (reading) => readDefectRows(reading, timeZone, services.now()),
        plan: (entries, { idSetCount }) => planDefects(db, orgId, entries, idSetCount),
        store: defectStore,
      });
  }
}
