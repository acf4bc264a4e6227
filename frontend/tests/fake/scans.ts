import { may, toTimestamp, type Scan, type ScanFigures } from '@road-inspect/domain';
import { changeDefect } from './defect-records';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handlers';
import { found } from './lookups';

const createScans = () => new Map<string, Scan>();

export function seedScan(backend: FakeBackend, defectId: string, figures: ScanFigures): string {
  const id = backend.newId();
  const meshKey = `${backend.organization.id}/${id}.glb`;
  const scannedAt = toTimestamp(backend.now());
  backend
    .table(createScans)
    .set(id, { id, defectId, meshKey, meshUrl: `/api/media/${meshKey}`, ...figures, scannedAt });
  changeDefect(backend, defectId, { scanId: id });
  return id;
}

export const scanHandlers: FakeHandlers = {
  getScan(backend, user, { id }) {
    const scan = found(backend.table(createScans).get(id));
    return may(user.role, 'view_scan') ? scan : { ...scan, meshUrl: null };
  },
};
