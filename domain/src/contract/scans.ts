import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { byIdSchema, idSchema, timestampSchema } from './fields';
import { ingestBatchOf, ingestReplySchema } from './ingest';
import { mediaKeySchema } from './media';

export const scanFiguresSchema = z.object({
  depthMm: z.int().min(0).max(5000),
  areaCm2: z.int().min(0).max(10_000_000),
  volumeL: z.number().min(0).max(1_000_000),
});
export type ScanFigures = z.infer<typeof scanFiguresSchema>;

const scanSchema = z.object({
  id: idSchema,
  defectId: idSchema,
  meshKey: z.string(),
  /** Signed and relative to the server's address. Null for a role that sees only the figures. */
  meshUrl: z.string().nullable(),
  ...scanFiguresSchema.shape,
  scannedAt: timestampSchema,
});
export type Scan = z.infer<typeof scanSchema>;

/** A figure that is left out is measured from the mesh. */
export const scanRowSchema = z.object({
  id: idSchema,
  defectId: idSchema,
  meshKey: mediaKeySchema,
  ...scanFiguresSchema.partial().shape,
  scannedAt: timestampSchema.optional(),
});
export type ScanInput = z.infer<typeof scanRowSchema>;

export const scanEndpoints = {
  getScan: {
    method: 'GET',
    path: '/scans/:id',
    summary: "A scan's depth, area and volume and, for engineers, its mesh",
    access: 'view',
    params: byIdSchema,
    response: scanSchema,
  },
  ingestScans: {
    method: 'POST',
    path: '/ingest/scans',
    summary: 'Attach meshes from POST /ingest/meshes to defects',
    access: 'api_key',
    body: ingestBatchOf(scanRowSchema),
    response: ingestReplySchema,
  },
} as const satisfies EndpointTable;
