import { distanceM, boundsOf, geometrySchema, partsOf } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { wearOn } from '../../src/demo/defects/wear';
import { Random } from '../../src/demo/random';
import { RoadGraph } from '../../src/demo/road-graph';
import { groupIntoStreets } from '../../src/application/streets/grouping';
import { generateTown } from '../../src/demo/town/town';

const town = generateTown({ lat: 40, lng: 22 });
const graph = new RoadGraph(
  town.roads.map(({ externalId, name, geometry }) => ({
    id: externalId,
    name,
    traffic: 1,
    lines: partsOf(geometry),
  })),
);

test('every street of the town is named, and joined to the rest at a shared vertex', () => {
  const reached = new Set([String(town.roads[0]!.geometry.coordinates[0])]);
  let apart = town.roads;
  for (let before = Infinity; apart.length < before;) {
    before = apart.length;
    apart = apart.filter(({ geometry }) => {
      const vertices = geometry.coordinates.map(String);
      if (!vertices.some((vertex) => reached.has(vertex))) return true;
      for (const vertex of vertices) reached.add(vertex);
      return false;
    });
  }
  expect(apart).toEqual([]);
  expect(new Set(town.roads.map(({ name }) => name)).size).toBeGreaterThan(600);
  expect(new Set(town.roads.map(({ roadClass }) => roadClass)).size).toBe(5);
});

test('it has streets of many lines, and a pair of namesakes', () => {
  const streets = groupIntoStreets(
    town.roads.map(({ name, geometry }) => ({
      name,
      ref: null,
      bounds: boundsOf(geometry),
      lines: partsOf(geometry).map((line) => line.flat()),
    })),
  );
  const named = (name: string) => streets.filter(([road]) => road!.name === name);
  expect(named('Ring Road')[0]!.length).toBeGreaterThan(30);
  expect(named('Victory Road')).toHaveLength(2);
});

test('its assets are valid points, lines and areas', () => {
  const shapes = town.assets.map(({ geometry }) => geometrySchema.parse(geometry).type);
  expect(new Set(shapes)).toEqual(new Set(['Point', 'LineString', 'Polygon']));
});

test('a drive goes from road to road without jumping', () => {
  const drive = graph.drive(new Random('drive'));
  const spots = Array.from({ length: 2000 }, () => drive.advance(15));
  expect(
    Math.max(...spots.slice(1).map((spot, index) => distanceM(spots[index]!, spot))),
  ).toBeLessThan(15.1);
  expect(new Set(spots.map(({ road }) => road.id)).size).toBeGreaterThan(30);
});

test('wear gathers on fewer roads than chance would', () => {
  const random = new Random('wear');
  const wear = wearOn(graph, random);
  const worn = new Set(Array.from({ length: 600 }, () => wear.next().value.roadId));
  const scattered = new Set(Array.from({ length: 600 }, () => graph.randomSpot(random).road.id));
  expect(worn.size).toBeLessThan(scattered.size * 0.75);
});
