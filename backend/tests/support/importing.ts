import type { ImportKind } from '../../src/adapters/database/tables/imports';
import { importFile, type ImportRequest } from '../../src/import/import-file';
import { undoLastImport } from '../../src/import/undo-last-import';
import { fileWith } from './import-files';
import { startDepot } from './work-orders';

export async function startImporting() {
  const depot = await startDepot();
  const load = async (kind: ImportKind, content: string, request: Partial<ImportRequest> = {}) =>
    importFile(depot.server.services, {
      kind,
      file: await fileWith(content),
      organization: { id: depot.id, timeZone: 'Europe/Athens' },
      ...request,
    });
  const defects = async () =>
    (await depot.engineer.call('listDefects', { limit: 200 })).items.sort((a, b) =>
      a.note.localeCompare(b.note),
    );
  const assets = async () => (await depot.engineer.call('listAssets', { limit: 200 })).items;
  const undo = (options = {}) => undoLastImport(depot.server.services, depot.id, options);
  return { ...depot, load, undo, defects, assets };
}

export const counts = (imported: number, updated: number, unchanged: number) => ({
  imported,
  updated,
  unchanged,
  skipped: [],
});
