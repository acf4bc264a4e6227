import {
  anchorOf,
  assetTypesNamedBy,
  DEFAULT_PAGE_ROWS,
  distanceM,
  foldForSearch,
  lengthM,
  OPEN_DEFECT_STATUSES,
  problem,
  SEVERITIES,
  type Asset,
  type Geometry,
  type networkEndpoints,
  type NetworkQuery,
  type Road,
} from '@road-inspect/domain';
import { defectsOf } from './defect-records';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handler';

const createNetwork = () => ({ roads: new Map<string, Road>(), assets: new Map<string, Asset>() });
export const networkOf = (backend: FakeBackend) => backend.table(createNetwork);

export function addRoad(backend: FakeBackend, given: Partial<Road> & Pick<Road, 'geometry'>): Road {
  const road: Road = {
    id: backend.newId(),
    orgId: backend.organization.id,
    name: 'Egnatia',
    roadClass: 'local',
    lengthM: lengthM(given.geometry),
    openBySeverity: [0, 0, 0, 0, 0],
    ...given,
  };
  networkOf(backend).roads.set(road.id, road);
  return road;
}

export function addAsset(
  backend: FakeBackend,
  given: Partial<Asset> & Pick<Asset, 'geometry'>,
): Asset {
  const asset: Asset = {
    id: backend.newId(),
    orgId: backend.organization.id,
    type: 'sign',
    name: '',
    ...anchorOf(given.geometry),
    roadId: null,
    roadName: null,
    lastResult: null,
    lastInspectedAt: null,
    version: 1,
    ...given,
  };
  networkOf(backend).assets.set(asset.id, asset);
  return asset;
}

function search<Item extends { geometry: Geometry; type?: string }>(
  items: Iterable<Item>,
  textOf: (item: Item) => string,
  { q = '', lat, lng }: NetworkQuery,
) {
  if ((lat === undefined) !== (lng === undefined)) throw problem('invalid_input');
  const words = foldForSearch(q).split(' ');
  const away = (item: Item) =>
    lat === undefined ? 0 : distanceM({ lat, lng: lng! }, anchorOf(item.geometry));
  return [...items]
    .filter((item) =>
      words.every(
        (word) =>
          foldForSearch(textOf(item)).includes(word) ||
          assetTypesNamedBy(word).includes(item.type ?? ''),
      ),
    )
    .sort((a, b) => away(a) - away(b) || textOf(a).localeCompare(textOf(b)));
}

function page<Item>(items: Item[], { cursor, limit = DEFAULT_PAGE_ROWS }: NetworkQuery) {
  const end = Number(cursor ?? 0) + limit;
  return {
    items: items.slice(end - limit, end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

function found<Item>(item: Item | undefined): Item {
  if (!item) throw problem('not_found');
  return item;
}

export function roadsOf(backend: FakeBackend): Road[] {
  const open = [...defectsOf(backend).values()].filter(({ status }) =>
    OPEN_DEFECT_STATUSES.includes(status),
  );
  return [...networkOf(backend).roads.values()].map((road) => ({
    ...road,
    openBySeverity: SEVERITIES.map(
      (severity) =>
        open.filter((defect) => defect.roadId === road.id && defect.severity === severity).length,
    ),
  }));
}

export const networkHandlers: FakeHandlers<typeof networkEndpoints> = {
  listRoads(backend, _user, query) {
    const roads = search(roadsOf(backend), ({ name }) => name, query);
    const isFirstOfName = (road: Road) => roads.find(({ name }) => name === road.name) === road;
    return page(query.onePerName ? roads.filter(isFirstOfName) : roads, query);
  },
  getRoad: (backend, _user, { id }) => found(roadsOf(backend).find((road) => road.id === id)),
  listAssets: (backend, _user, query) =>
    page(
      search(
        networkOf(backend).assets.values(),
        ({ name, type, roadName }) => `${name} ${type} ${roadName ?? ''}`,
        query,
      ),
      query,
    ),
  getAsset: (backend, _user, { id }) => found(networkOf(backend).assets.get(id)),
};
