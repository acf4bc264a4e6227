import {
  detectionSchema,
  isProblem,
  MINUTE_MS,
  parseOrRefuse,
  problem,
  type IngestReply,
  type IngestResult,
} from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import { requireOwnPhotos, storePhoto } from '../media/photos';
import { requestHashOf } from '../repeated-create';
import type { Services } from '../services';
import { mergeSightings, type CheckedDetection } from './merge-sightings';

/** Short transactions leave room for people's decisions between them. */
const ROWS_PER_TRANSACTION = 100;
const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

function idFromHash(hash: string): string {
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

async function check(services: Services, orgId: string, row: unknown): Promise<CheckedDetection> {
  const {
    id,
    photo,
    photoKey,
    box = null,
    seenAt,
    ...finding
  } = parseOrRefuse(detectionSchema, row);
  const now = services.now();
  const seenAtMs = seenAt ? Date.parse(seenAt) : now;
  if (seenAtMs > now + CLOCK_TOLERANCE_MS)
    throw problem('invalid_input', 'seenAt: lies in the future');
  if (photoKey) await requireOwnPhotos(services, orgId, [photoKey]);
  const key = photoKey ?? (await storePhoto(services, orgId, Buffer.from(photo ?? '', 'base64')));
  const requestHash = requestHashOf(orgId, { ...finding, seenAt, key, box });
  return {
    ...finding,
    id: id ?? idFromHash(requestHash),
    seenAt: Math.min(seenAtMs, now),
    photo: { key, box },
    requestHash,
  };
}

function refusalOf(error: unknown): IngestResult {
  if (!isProblem(error) || error.status >= 500) throw error;
  return { outcome: 'refused', reason: error.message };
}

export async function ingestDetections(
  services: Services,
  orgId: string,
  rows: unknown[],
): Promise<IngestReply> {
  const results: IngestResult[] = [];
  for (const batch of batchesOf(rows, ROWS_PER_TRANSACTION)) {
    const checked = await Promise.all(
      batch.map((row) => check(services, orgId, row).catch(refusalOf)),
    );
    results.push(
      ...(await services.database.write((transaction) =>
        mergeSightings(transaction, services.database.engine, orgId, checked, services.now()),
      )),
    );
  }
  return { results };
}
