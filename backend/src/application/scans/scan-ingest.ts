import {
  clockFault,
  parseOrRefuse,
  problem,
  scanFiguresSchema,
  scanRowSchema,
  type IngestResult,
  type ScanFigures,
  type ScanInput,
} from '@road-inspect/domain';
import type { Transaction } from '../../adapters/database/database';
import type { ScanRow } from '../../adapters/database/tables/defects';
import { lockDefect, updateDefect } from '../defects/defect-writes';
import { refusedRow } from '../ingest/screening';
import { isRepeatedCreate, requestHashOf } from '../repeated-create';
import type { Services } from '../services';
import { isOwnMesh, measureStoredMesh } from './meshes';

type Measurements = Map<string, ScanFigures | null>;

async function figuresOf(
  services: Services,
  input: ScanInput,
  measurements: Measurements,
): Promise<ScanFigures> {
  const given = scanFiguresSchema.safeParse(input);
  if (given.success) return given.data;
  if (!measurements.has(input.meshKey))
    measurements.set(input.meshKey, await measureStoredMesh(services, input.meshKey));
  const measured = scanFiguresSchema.safeParse(measurements.get(input.meshKey));
  if (!measured.success) {
    throw problem(
      'invalid_mesh',
      'The mesh is not a patch of road in metres with Y up. Export it so, or give depthMm, areaCm2 and volumeL',
    );
  }
  return scanFiguresSchema.parse({ ...measured.data, ...input });
}

async function saveScan(
  transaction: Transaction,
  scan: ScanRow,
  now: number,
): Promise<IngestResult['outcome']> {
  const { db } = transaction;
  const defect = await lockDefect(transaction, scan.orgId, scan.defectId);
  if (!defect) throw problem('not_found', 'defectId: no such defect');
  if (await isRepeatedCreate(db, 'scans', scan.id, scan.requestHash)) return 'duplicate';

  await db.insertInto('scans').values(scan).execute();
  const shown = await db
    .selectFrom('scans')
    .select('scannedAt')
    .where('id', '=', defect.scanId)
    .executeTakeFirst();
  if (!shown || shown.scannedAt <= scan.scannedAt)
    await updateDefect(transaction, defect, { scanId: scan.id }, now);
  return 'created';
}

async function ingestScan(
  services: Services,
  orgId: string,
  row: unknown,
  measurements: Measurements,
): Promise<IngestResult> {
  const input = parseOrRefuse(scanRowSchema, row);
  const { id, defectId, meshKey } = input;
  const now = services.now();
  const scannedAt = input.scannedAt === undefined ? now : Date.parse(input.scannedAt);
  const fault = clockFault('scannedAt', scannedAt, now);
  if (fault) throw problem('invalid_input', fault);
  if (!(await isOwnMesh(services, orgId, meshKey)))
    throw problem('unknown_media', 'meshKey: not a mesh that this organization uploaded');

  const figures = await figuresOf(services, input, measurements);
  const requestHash = requestHashOf(orgId, input);
  const scan = { id, orgId, defectId, meshKey, ...figures, scannedAt, requestHash };
  const outcome = await services.database.write((transaction) => saveScan(transaction, scan, now));
  return { outcome, id };
}

export async function ingestScans(
  services: Services,
  orgId: string,
  rows: readonly unknown[],
): Promise<IngestResult[]> {
  const measurements: Measurements = new Map();
  const results: IngestResult[] = [];
  for (const row of rows)
    results.push(await ingestScan(services, orgId, row, measurements).catch(refusedRow));
  return results;
}
