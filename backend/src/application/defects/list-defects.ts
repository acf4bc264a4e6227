import {
  NEARBY_RADIUS_M,
  type Defect,
  type DefectPage,
  type Page,
  type ParsedInputOf,
} from '@road-inspect/domain';
import type { Caller } from '../accounts/callers';
import type { Services } from '../services';
import { loadDefect, loadDefects } from './defect-records';
import { findDefects } from './search';

type Reader = Pick<Caller, 'orgId' | 'organization'>;

export async function listDefects(
  services: Services,
  { orgId, organization }: Reader,
  request: ParsedInputOf<'listDefects'>,
  exceptId?: string,
): Promise<DefectPage> {
  const found = await findDefects(
    services.database,
    organization,
    request,
    services.now(),
    exceptId,
  );
  const ids = found.items.map(({ id }) => id);
  return { ...found, items: await loadDefects(services, orgId, ids) };
}

export async function listNearbyDefects(
  services: Services,
  reader: Reader,
  { id, ...paging }: ParsedInputOf<'listNearbyDefects'>,
): Promise<Page<Defect>> {
  const { lat, lng } = await loadDefect(services, reader.orgId, id);
  return listDefects(services, reader, { ...paging, lat, lng, radiusM: NEARBY_RADIUS_M }, id);
}
