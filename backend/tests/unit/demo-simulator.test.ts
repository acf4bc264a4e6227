import { expect, test } from 'vitest';
import { patrolPart } from '../../src/demo/defects/patrol';
import { loadRoadGraph, saveNetwork } from '../../src/demo/network';
import type { RunningDemo } from '../../src/demo/part';
import { Random } from '../../src/demo/random';
import { ingestOverHttp, runSimulations } from '../../src/demo/simulator';
import { testJpeg } from '../support/photos';
import { startTestServer } from '../support/test-server';

test('the simulator feeds new findings and repeat sightings through the ingest call', async () => {
  const { services, url, organization } = await startTestServer();
  const { id: orgId, inspector, ingest } = await organization();
  const geometry = {
    type: 'LineString' as const,
    coordinates: [
      [22.9, 40.6],
      [22.95, 40.63],
    ] as [number, number][],
  };
  await saveNetwork(services, orgId, {
    roads: [{ externalId: '1', name: 'Long Road', roadClass: 'local', geometry }],
    assets: [],
  });
  const key = await inspector.upload(await testJpeg());
  const demo = {
    services,
    orgId,
    random: new Random('patrol'),
    roads: await loadRoadGraph(services, orgId),
    photos: { ofDefect: () => ({ key }) },
    ingest: ingestOverHttp(url, ingest.token!),
  } as unknown as RunningDemo;

  const errors: unknown[] = [];
  const stop = runSimulations([{ ...(await patrolPart.simulate!(demo)), everyMs: 1 }], (error) =>
    errors.push(error),
  );
  const findings = async () => (await inspector.call('listDefects', {})).items;
  await expect
    .poll(async () => (await findings()).some(({ sightingCount }) => sightingCount > 1))
    .toBe(true);
  await stop();
  expect(errors).toEqual([]);
  expect((await findings())[0]).toMatchObject({
    source: 'ai',
    status: 'pending',
    roadName: 'Long Road',
  });
  await expect(demo.ingest('detections', [{ type: 'dragon' }])).rejects.toThrow(/refused/);
});
