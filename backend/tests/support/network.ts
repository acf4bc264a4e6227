import { randomUUID } from 'node:crypto';
import { offsetByMetres, toPosition } from '@road-inspect/domain';
import {
  saveAssets,
  saveRoads,
  type NewAsset,
  type NewRoad,
} from '../../src/application/network/save-network';
import { regroupStreets } from '../../src/application/streets/regroup';
import { TOWN_CENTRE, type TestOrganization, type TestServer } from './test-server';

export const at = (eastM: number, northM: number) => offsetByMetres(TOWN_CENTRE, eastM, northM);

export const point = (eastM: number, northM: number) => ({
  type: 'Point' as const,
  coordinates: toPosition(at(eastM, northM)),
});

/** Through points given in metres east and north of the town centre. */
export const line = (...points: [number, number][]) => ({
  type: 'LineString' as const,
  coordinates: points.map(([eastM, northM]) => toPosition(at(eastM, northM))),
});

/** Saves roads and assets at the town centre, unless told otherwise, and returns their ids. */
export function networkOf({ services: { database, now } }: TestServer, org: TestOrganization) {
  async function idsOf(table: 'roads' | 'assets', saved: { externalId: string }[]) {
    const rows = await database.read
      .selectFrom(table)
      .select(['id', 'externalId'])
      .where('orgId', '=', org.id)
      .execute();
    return saved.map(({ externalId }) => rows.find((row) => row.externalId === externalId)!.id);
  }
  return {
    async saveRoads(...given: Partial<NewRoad>[]) {
      const roads = given.map((road): NewRoad => ({
        externalId: randomUUID(),
        name: 'Egnatia',
        roadClass: 'local',
        geometry: line([-100, 0], [100, 0]),
        ...road,
      }));
      await database.write((transaction) => saveRoads(transaction, org.id, roads));
      await database.write((transaction) => regroupStreets(transaction, org.id, now()));
      return idsOf('roads', roads);
    },
    async saveAssets(...given: Partial<NewAsset>[]) {
      const assets = given.map((asset): NewAsset => ({
        externalId: randomUUID(),
        name: '',
        type: 'sign',
        geometry: point(0, 0),
        ...asset,
      }));
      await database.write((transaction) => saveAssets(transaction, org.id, assets));
      return idsOf('assets', assets);
    },
  };
}
