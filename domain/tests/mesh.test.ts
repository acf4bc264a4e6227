import { expect, test } from 'vitest';
import { measureHole } from '../src';

const SIDE = 201;

/** A square metre of road, as a grid of 5 mm. */
function patch(heightAt: (x: number, z: number) => number) {
  const positions: number[] = [];
  const indices: number[] = [];
  for (let at = 0; at < SIDE * SIDE; at += 1) {
    const [column, row] = [at % SIDE, Math.floor(at / SIDE)];
    const [x, z] = [column / 200 - 0.5, row / 200 - 0.5];
    positions.push(x, heightAt(x, z), z);
    if (column < SIDE - 1 && row < SIDE - 1)
      indices.push(at, at + SIDE, at + 1, at + 1, at + SIDE, at + SIDE + 1);
  }
  return { positions: new Float32Array(positions), indices: new Uint32Array(indices) };
}

// A cone 30 cm in radius and 80 mm deep covers 2,827 cm² and holds 7.54 litres.
const cone = (x: number, z: number) => Math.min(0, (Math.hypot(x, z) / 0.3 - 1) * 0.08);

test.each([
  ['a level road', cone],
  ['a hill, 40 m above the origin', (x, z) => 40 + 0.08 * x - 0.03 * z + cone(x, z)],
  ['a road with a kerb along one edge', (x, z) => (x > 0.47 ? 0.12 : cone(x, z))],
] as [string, typeof cone][])('a cone is measured alike in %s', (_name, heightAt) => {
  const { depthMm, areaCm2, volumeL } = measureHole(patch(heightAt))!;
  expect(depthMm).toBe(80);
  expect(areaCm2 / 2827).toBeCloseTo(1, 1);
  expect(volumeL).toBeCloseTo(7.54, 1);
});

test('the winding of the triangles changes nothing', () => {
  const mesh = patch(cone);
  expect(measureHole({ ...mesh, indices: mesh.indices.toReversed() })).toEqual(measureHole(mesh));
});

test('rough asphalt is not a hole', () => {
  const rough = (x: number, z: number) => 0.002 * Math.sin(x * 431 + z * 877);
  expect(measureHole(patch(rough))).toEqual({ depthMm: 0, areaCm2: 0, volumeL: 0 });
});

test('a mesh with Z up is not measured', () => {
  const { positions, indices } = patch(cone);
  const turned = positions.map((_, at) => positions[at + [0, 1, -1][at % 3]!]!);
  expect(measureHole({ positions: turned, indices })).toBeNull();
});
