import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { finishReports } from '@/tests/fake/reports';
import { seedScan } from '@/tests/fake/scans';
import { attachScan } from '../../backend/tests/support/meshes';
import { reportRequest } from '../../backend/tests/support/reports';
import { describeContract, openReal, type ContractWorld } from '../support/contract';

async function reportPothole(world: ContractWorld) {
  const { api } = await world.signIn('engineer');
  const photoKeys = [await api.uploadPhoto(await world.photo())];
  const place = { lat: 40.63, lng: 22.95 };
  const defect = await api.createDefect({
    id: randomUUID(),
    type: 'pothole',
    severity: 4,
    ...place,
    photoKeys,
  });
  return { api, defectId: defect.id };
}

describeContract('dashboard, reports and scans', (open) => {
  test('a report is queued once, and is listed with its file when ready', async () => {
    const world = await open();
    const { api } = await world.signIn('operations');
    const request = reportRequest();
    expect(await api.createReport(request)).toMatchObject({ ...request, language: 'en' });
    await api.createReport(request);
    await expect(api.createReport({ ...request, language: 'el' })).rejects.toMatchObject({
      code: 'id_conflict',
    });

    if (world.fake) finishReports(world.fake);
    await expect
      .poll(async () => (await api.listReports()).items)
      .toMatchObject([{ status: 'ready', fileUrl: expect.stringContaining('.pdf') }]);
    expect(await api.retryReport({ id: request.id })).toMatchObject({ status: 'ready' });
  });

  test("a scan's mesh is for engineers, and its figures for all", async () => {
    const world = await open();
    const { api, defectId } = await reportPothole(world);
    const figures = { depthMm: 61, areaCm2: 900, volumeL: 3.5 };
    const id = world.fake
      ? seedScan(world.fake, defectId, figures)
      : await attachScan(world.real.server, world.real.org, defectId, figures);

    expect(await api.getDefect({ id: defectId })).toMatchObject({ scanId: id });
    expect(await api.getScan({ id })).toMatchObject({
      ...figures,
      meshUrl: expect.stringContaining('.glb'),
    });
    const inspector = await world.signIn('inspector');
    expect(await inspector.api.getScan({ id })).toMatchObject({ ...figures, meshUrl: null });
  });
});

test('the dashboard counts a defect and its overdue order', async () => {
  const world = await openReal();
  const { api, defectId } = await reportPothole(world);
  await api.createWorkOrder({
    id: randomUUID(),
    defectId,
    title: 'Patch',
    priority: 'high',
    dueDate: '2020-01-01',
  });
  expect(await api.getDashboard()).toEqual({
    asOf: expect.any(String),
    openDefects: { total: 1, bySeverity: [0, 0, 0, 1, 0] },
    coverage: { networkM: 0, seenIn30DaysM: 0, seenTodayM: 0, overdueM: 0 },
    workOrders: { open: 1, overdue: 1 },
    vehicles: { moving: 0, idle: 0, offline: 0 },
    devices: { healthy: 0, total: 0 },
    coverage: { networkM: 0, overdueM: 0, seenIn30DaysM: 0, seenTodayM: 0 },
  });
});
