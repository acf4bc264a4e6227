import {
  clockFault,
  detectionSchema,
  parseOrRefuse,
  problem,
  toTimestamp,
  type IngestReply,
  type IngestResult,
} from '@road-inspect/domain';
import pLimit from 'p-limit';
import { batchesOf } from '../../adapters/database/batches';
import { refusedRow } from '../ingest/screening';
import { requireOwnPhotos, storePhoto } from '../media/photos';
import { requestHashOf } from '../repeated-create';
import type { Services } from '../services';
import { mergeSightings, type CheckedDetection } from './merge-sightings';

/** Short transactions leave room for people's decisions between them. */
const ROWS_PER_TRANSACTION = 100;
/** Someone else's photo then waits behind only this many. */
const PHOTOS_AT_ONCE = 4;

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
  const fault = clockFault('seenAt', seenAtMs, now);
  if (fault) throw problem('invalid_input', fault);
  if (photoKey) await requireOwnPhotos(services, orgId, [photoKey]);
  const key = photoKey ?? (await storePhoto(services, orgId, Buffer.from(photo ?? '', 'base64')));
  const hashOf = (spelling: string | undefined): string =>
    requestHashOf(orgId, { ...finding, seenAt: spelling, key, box });
  const instant = seenAt && toTimestamp(seenAtMs);
  return {
    ...finding,
    id,
    seenAt: Math.min(seenAtMs, now),
    photo: { key, box },
    requestHashes: [hashOf(instant), hashOf(seenAt), hashOf(instant?.replace('.000Z', 'Z'))],
  };
}

export async function ingestDetections(
  services: Services,
  orgId: string,
  rows: unknown[],
): Promise<IngestReply> {
  const results: IngestResult[] = [];
  for (const batch of batchesOf(rows, ROWS_PER_TRANSACTION)) {
    const checked = await pLimit(PHOTOS_AT_ONCE).map(batch, (row) =>
      check(services, orgId, row).catch(refusedRow),
    );
    results.push(
      ...(await services.database.write((transaction) =>
        mergeSightings(transaction, orgId, checked, services.now()),
      )),
    );
  }
  return { results };
}
