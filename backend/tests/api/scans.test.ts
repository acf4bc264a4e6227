import { randomUUID } from 'node:crypto';
import { DAY_MS, LIMITS, measureHole, toTimestamp } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { writeGlb } from '../../src/adapters/media/glb';
import { editGlb, testGlb, testMesh } from '../support/meshes';
import { testJpeg } from '../support/photos';
import { startTestServer } from '../support/test-server';

async function setUp() {
  const server = await startTestServer();
  const org = await server.organization();
  const [defectId] = await org.seedDefects({});
  async function upload(content: Uint8Array, token = org.ingest.token) {
    const response = await fetch(`${server.url}/api/ingest/meshes`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'model/gltf-binary' },
      body: content,
    });
    return { status: response.status, ...((await response.json()) as { key: string }) };
  }
  const meshKey = (await upload(await testGlb())).key;
  const row = (fields = {}) => ({ id: randomUUID(), defectId, meshKey, ...fields });
  const ingest = async (...items: unknown[]) =>
    (await org.ingest.call('ingestScans', { items })).results;
  const shownScanId = async () => (await org.engineer.call('getDefect', { id: defectId! })).scanId;
  return { server, org, upload, row, ingest, shownScanId };
}

test('a scan without figures is measured, and reaches phones with its defect', async () => {
  const { server, org, row, ingest } = await setUp();
  const { events } = await org.inspector.listen();
  const scan = row();
  expect(await ingest(scan, scan)).toEqual([
    { outcome: 'created', id: scan.id },
    { outcome: 'duplicate', id: scan.id },
  ]);

  const stored = await org.engineer.call('getScan', { id: scan.id });
  expect(stored).toMatchObject(measureHole(testMesh())!);
  const mesh = await fetch(server.url + stored.meshUrl);
  expect(new Uint8Array(await mesh.arrayBuffer())).toEqual(await testGlb());
  await expect.poll(() => events.at(-1)).toMatchObject({ record: { scanId: scan.id } });
});

test('every role sees the figures, only engineers the mesh, and other organizations nothing', async () => {
  const { server, org, row, ingest } = await setUp();
  const scan = row({ depthMm: 61 });
  await ingest(scan);
  for (const user of [org.inspector, org.operations])
    expect(await user.call('getScan', { id: scan.id })).toMatchObject({
      depthMm: 61,
      meshUrl: null,
    });
  const other = await server.organization('other.test');
  await expect(other.engineer.call('getScan', { id: scan.id })).rejects.toMatchObject({
    status: 404,
  });
});

test('a defect shows its newest scan, whatever order they arrive in', async () => {
  const { row, ingest, shownScanId } = await setUp();
  const [today, lastWeek] = [row(), row({ scannedAt: toTimestamp(Date.now() - 7 * DAY_MS) })];
  await ingest(today, lastWeek);
  expect(await shownScanId()).toBe(today.id);
});

test('each bad row is refused with its reason, and the good one is kept', async () => {
  const { server, org, upload, row, ingest } = await setUp();
  const other = await server.organization('other.test');
  const [foreignDefect] = await other.seedDefects({});
  const { positions, indices } = testMesh();
  const inMillimetres = await upload(
    await writeGlb({ positions: positions.map((value) => value * 1000), indices }),
  );
  const good = row();
  const results = await ingest(
    good,
    { ...good, depthMm: 1 },
    row({ defectId: foreignDefect }),
    row({ meshKey: (await upload(await testGlb(), other.ingest.token)).key }),
    row({ meshKey: await org.ingest.upload(await testJpeg()) }),
    row({ meshKey: inMillimetres.key }),
    row({ scannedAt: toTimestamp(Date.now() + DAY_MS) }),
    row({ depthMm: -4 }),
    null,
  );
  expect(results.map(({ outcome, reason }) => reason ?? outcome)).toEqual(
    [
      /created/,
      /other content/,
      /no such defect/,
      /not a mesh that this organization/,
      /not a mesh that this organization/,
      /in metres/,
      /future/,
      /depthMm/,
      /expected object/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

test("a node's scale is part of the measurement", async () => {
  const { org, upload, row, ingest } = await setUp();
  const doubled = editGlb(await testGlb(), ({ nodes }) =>
    Object.assign(nodes![0]!, { scale: [2, 2, 2] }),
  );
  const scan = row({ meshKey: (await upload(doubled)).key });
  await ingest(scan);
  const { volumeL } = await org.engineer.call('getScan', { id: scan.id });
  expect(volumeL / measureHole(testMesh())!.volumeL).toBeCloseTo(8, 1);
});

test('a file that is not a whole, self-contained mesh is refused', async () => {
  const { upload } = await setUp();
  const glb = await testGlb();
  const { positions } = testMesh();
  const files = {
    empty: new Uint8Array(),
    photo: await testJpeg(),
    obj: Buffer.from('v 0 0 0\nv 1 0 0\nv 0 0 1\nf 1 2 3\n'),
    truncated: glb.subarray(0, glb.length - 4000),
    noTriangles: editGlb(glb, (json) => (json.nodes = [{}])),
    missingCorner: await writeGlb({ positions, indices: new Uint32Array([0, 1, 999_999]) }),
    notANumber: await writeGlb({
      positions: positions.with(4, NaN),
      indices: new Uint32Array([0, 1, 2]),
    }),
    outsideTexture: editGlb(glb, (json) => (json.images = [{ uri: 'asphalt.png' }])),
    compressed: editGlb(glb, (json) =>
      Object.assign(json, { extensionsRequired: ['KHR_draco_mesh_compression'] }),
    ),
  };
  for (const [name, file] of Object.entries(files))
    expect(await upload(file), name).toMatchObject({ status: 400, code: 'invalid_mesh' });
});

test('only an API key may upload a mesh, and only within the limits', async () => {
  const { server, org, upload } = await setUp();
  expect(await upload(await testGlb(), org.engineer.token)).toMatchObject({ status: 401 });
  const declaredHuge = editGlb(await testGlb(), ({ accessors }) =>
    accessors!.push({ type: 'VEC3', componentType: 5126, count: 1e9 }),
  );
  expect(await upload(declaredHuge)).toMatchObject({ status: 413 });
  const oversized = await server.app.inject({
    method: 'POST',
    url: '/api/ingest/meshes',
    headers: { 'x-api-key': org.ingest.token, 'content-type': 'model/gltf-binary' },
    payload: Buffer.alloc(LIMITS.meshBytes + 1),
  });
  expect(oversized.json()).toMatchObject({ code: 'too_large' });
});
