import { readFile } from 'node:fs/promises';
import { measureHole, type ScanFigures } from '@road-inspect/domain';
import { readGlb } from '../../adapters/media/glb';
import { mediaKeyFor } from '../../adapters/media/media-store';
import type { Services } from '../services';

export async function storeMesh(
  { media }: Services,
  orgId: string,
  content: Uint8Array,
): Promise<string> {
  const key = mediaKeyFor(orgId, content, 'glb');
  if (await media.claim(key)) return key;
  await readGlb(content);
  await media.save(key, content);
  return key;
}

export async function isOwnMesh({ media }: Services, orgId: string, key: string): Promise<boolean> {
  return key.startsWith(`${orgId}/`) && key.endsWith('.glb') && media.claim(key);
}

export async function measureStoredMesh(
  { media }: Services,
  key: string,
): Promise<ScanFigures | null> {
  return measureHole(await readGlb(await readFile(media.pathOf(key))));
}
