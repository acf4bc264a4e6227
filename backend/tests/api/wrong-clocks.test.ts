import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { testJpeg } from '../support/photos';
import { startTestServer, TOWN_CENTRE } from '../support/test-server';

const UNSET_CLOCKS = ['1970-01-01T00:00:12Z', '0001-01-01T00:00:00Z', '0000-01-01T00:00:00+02:00'];

test('a camera whose clock was never set is told so, and backdates no defect', async () => {
  const org = await (await startTestServer()).organization();
  const [id] = await org.seedDefects({});
  const photoKey = await org.ingest.upload(await testJpeg());
  const detection = { type: 'pothole', severity: 3, confidence: 0.9, ...TOWN_CENTRE, photoKey };

  const { results } = await org.ingest.call('ingestDetections', {
    items: UNSET_CLOCKS.map((seenAt) => ({ ...detection, seenAt })),
  });

  expect(results).toEqual(
    UNSET_CLOCKS.map(() => ({ outcome: 'refused', reason: expect.stringContaining('seenAt') })),
  );
  expect(await org.engineer.call('getDefect', { id: id! })).toMatchObject({ sightingCount: 1 });
});

test('work from a phone whose clock was never set is kept, and dated at its arrival', async () => {
  const { inspector } = await (await startTestServer()).organization();
  const photoKeys = [await inspector.upload(await testJpeg())];
  const start = Date.now();

  for (const capturedAt of UNSET_CLOCKS) {
    const work = { id: randomUUID(), ...TOWN_CENTRE, photoKeys, capturedAt };
    const defect = await inspector.call('createDefect', { ...work, type: 'crack', severity: 2 });
    const inspection = await inspector.call('createInspection', { ...work, result: 'pass' });
    expect(Date.parse(defect.firstSeenAt)).toBeGreaterThanOrEqual(start);
    expect(Date.parse(inspection.createdAt)).toBeGreaterThanOrEqual(start);
  }
});
