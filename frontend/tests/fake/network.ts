import {
  anchorOf,
  lengthM,
  networkSearchRules,
  type Asset,
  type NetworkQuery,
  type Road,
} from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handlers';
import { found, pageFrom } from './lookups';

const createNetwork = () => ({ roads: new Map<string, Road>(), assets: new Map<string, Asset>() });
export const networkOf = (backend: FakeBackend) => backend.table(createNetwork);

export function addRoad(backend: FakeBackend, given: Partial<Road> & Pick<Road, 'geometry'>): Road {
  const road: Road = {
    id: backend.newId(),
    orgId: backend.organization.id,
    name: 'Egnatia',
    streetId: backend.newId(),
    lastSurveyedAt: null,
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
    streetId: null,
    nearName: null,
    lastResult: null,
    lastInspectedAt: null,
    externalId: null,
    retiredAt: null,
    version: 1,
    ...given,
  };
  networkOf(backend).assets.set(asset.id, asset);
  return asset;
}

function search<Item extends Road | Asset>(items: Iterable<Item>, query: NetworkQuery) {
  const { matches, compare } = networkSearchRules(query);
  const placed = (item: Road | Asset) => ({ ...anchorOf(item.geometry), ...item });
  const matching = [...items].filter((item) => matches(placed(item)));
  return pageFrom(
    matching.sort((a, b) => compare(placed(a), placed(b))),
    query,
  );
}

export const roadsOf = (backend: FakeBackend) => [...networkOf(backend).roads.values()];

export const networkHandlers: FakeHandlers = {
  listRoads: (backend, _user, query) => search(roadsOf(backend), query),
  getRoad: (backend, _user, { id }) => found(networkOf(backend).roads.get(id)),
  listAssets: (backend, _user, query) => search(networkOf(backend).assets.values(), query),
  listAssetTypes: (backend) => ({
    items: [...new Set([...networkOf(backend).assets.values()].map(({ type }) => type))],
  }),
};
