import { expect, test } from 'vitest';
import { readGlb } from '../../src/adapters/media/glb';
import { editGlb, testGlb } from '../support/meshes';
import { startTestServer } from '../support/test-server';

test('JSON that would hold the parser is refused unparsed, and brackets inside text do not count', async () => {
  const server = await startTestServer();
  const { ingest } = await server.organization();
  const statusOf = async (items: string) => {
    const headers = { 'content-type': 'application/json', 'x-api-key': ingest.token! };
    const body = `{"items":[${items}]}`;
    return (await fetch(`${server.url}/api/ingest/pings`, { method: 'POST', headers, body }))
      .status;
  };

  expect(await statusOf('['.repeat(5e6) + ']'.repeat(5e6))).toBe(413);
  expect(await statusOf(`${'{},'.repeat(3e6)}{}`)).toBe(413);
  expect(await statusOf(`${'0,'.repeat(4e6)}0`)).toBe(413);
  expect(await statusOf(JSON.stringify({ note: `\\"${'[{,'.repeat(1e6)}\\` }))).toBe(200);
  expect(await statusOf('{')).toBe(400);
});

test('a mesh with a million nodes, or parts placed a million times, is refused', async () => {
  const glb = await testGlb();
  const times = (count: number, item: object) => Array.from({ length: count }, () => item);
  const emptyNodes = editGlb(glb, (json) => (json.nodes = json.nodes!.concat(times(1e6, {}))));
  const repeatedParts = editGlb(glb, (json) => {
    json.meshes = [{ primitives: times(1000, { attributes: {} }) }];
    json.nodes = times(1000, { mesh: 0 });
    json.scenes = [{ nodes: [...json.nodes.keys()] }];
  });

  for (const file of [emptyNodes, repeatedParts])
    await expect(readGlb(file)).rejects.toMatchObject({
      code: 'too_large',
      message: expect.stringContaining('too many nodes'),
    });
});
