import { Color, WebGLRenderer } from 'three';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dragged, FIRST_ORBIT, zoomed } from '@/src/application/scans/orbit';
import { provideFinalizationRegistry } from '@/src/components/scans/finalization-registry';
import { scanGeometryOf } from '@/src/components/scans/scan-geometry';
import { DEPTH_COLOURS } from '@/src/theme/depth-colours';
import { editGlb, testGlb } from '../../../backend/tests/support/meshes';

const geometryOf = (glb: Uint8Array) => scanGeometryOf(new Uint8Array(glb).buffer);

test('a textured mesh far from the origin is centred, fitted, and coloured from road to deepest', async () => {
  const geometry = await geometryOf(
    editGlb(await testGlb(), (json) => {
      Object.assign(json.nodes![0]!, { translation: [30, 12, -8] });
      Object.assign((json.meshes![0] as { primitives: object[] }).primitives[0]!, { material: 0 });
      json.materials = [{ pbrMetallicRoughness: { baseColorTexture: { index: 0 } } }];
      json.textures = [{ source: 0 }];
      json.images = [{ bufferView: 0, mimeType: 'image/png' }];
    }),
  );
  geometry.computeBoundingSphere();
  expect(geometry.boundingSphere!.radius).toBeCloseTo(1);
  expect(geometry.boundingSphere!.center.length()).toBeCloseTo(0);

  const colours = geometry.getAttribute('color');
  const colourAt = (vertex: number) => new Color().fromBufferAttribute(colours, vertex);
  const shades = Array.from(
    { length: colours.count },
    (_, at) => `#${colourAt(at).getHexString().toUpperCase()}`,
  );
  expect(colourAt(0).g).toBeCloseTo(new Color(DEPTH_COLOURS[0]).g, 1);
  expect(shades).toContain(DEPTH_COLOURS.at(-1));
});

test('D7: a damaged file is an error, not an empty picture', async () => {
  await expect(geometryOf(Buffer.from('<html>Sign in to the Wi-Fi</html>'))).rejects.toThrow();
  await expect(geometryOf(editGlb(await testGlb(), (json) => (json.nodes = [{}])))).rejects.toThrow(
    'no triangles',
  );
});

test('no drag or pinch can lose the mesh or turn it upside down', () => {
  expect(dragged(FIRST_ORBIT, 0, 1e5).pitch).toBeLessThan(Math.PI / 2);
  expect(dragged(FIRST_ORBIT, 0, -1e5).pitch).toBeGreaterThan(-Math.PI / 2);
  expect(zoomed(FIRST_ORBIT, 2).distance).toBeCloseTo(FIRST_ORBIT.distance / 2);
  expect([zoomed(FIRST_ORBIT, 1e3).distance, zoomed(FIRST_ORBIT, 0).distance]).toEqual([1, 5]);
});

test("three's renderer can be made on an engine with no FinalizationRegistry, as a phone's is", () => {
  const answers: Record<string | symbol, unknown> = {
    getParameter: () => 'WebGL 2.0',
    getExtension: () => null,
  };
  const gl = new Proxy(answers, { get: (_, name) => answers[name] ?? (() => ({})) });
  const canvas = Object.assign(new EventTarget(), { getContext: () => gl }) as never;
  vi.stubGlobal('FinalizationRegistry', undefined);
  onTestFinished(() => void vi.unstubAllGlobals());
  expect(() => new WebGLRenderer({ canvas })).toThrow(/FinalizationRegistry/);

  provideFinalizationRegistry();

  expect(new WebGLRenderer({ canvas }).getContext()).toBe(gl);
});
