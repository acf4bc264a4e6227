import { randomUUID } from 'node:crypto';
import type { ScanFigures, TriangleMesh } from '@road-inspect/domain';
import { writeGlb } from '../../src/adapters/media/glb';
import { storeMesh } from '../../src/application/scans/meshes';
import { Random } from '../../src/demo/random';
import { potholeMesh } from '../../src/demo/scans/pothole-mesh';
import type { TestOrganization, TestServer } from './test-server';

export const testMesh = (severity = 4): TriangleMesh => potholeMesh(new Random('mesh'), severity);

export const testGlb = (severity = 4) => writeGlb(testMesh(severity));

export async function attachScan(
  server: TestServer,
  org: TestOrganization,
  defectId: string,
  figures: ScanFigures,
) {
  const id = randomUUID();
  const meshKey = await storeMesh(server.services, org.id, await testGlb());
  await org.ingest.call('ingestScans', { items: [{ id, defectId, meshKey, ...figures }] });
  return id;
}

/** The same file with its JSON chunk edited. */
export function editGlb(glb: Uint8Array, edit: (json: Record<string, object[]>) => void) {
  const file = Buffer.from(glb);
  const jsonEnd = 20 + file.readUInt32LE(12);
  const json = JSON.parse(file.subarray(20, jsonEnd).toString());
  edit(json);
  const text = JSON.stringify(json);
  const chunk = Buffer.from(text.padEnd(Math.ceil(text.length / 4) * 4));
  const edited = Buffer.concat([file.subarray(0, 20), chunk, file.subarray(jsonEnd)]);
  edited.writeUInt32LE(edited.length, 8);
  edited.writeUInt32LE(chunk.length, 12);
  return edited;
}
