import {
  addedAsset,
  correctedAsset,
  offsetByMetres,
  tileAt,
  type Asset,
} from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { assetPatches } from '@/src/application/map/asset-patches';

const HERE = { lat: 40.63, lng: 22.95 };
const FAR = offsetByMetres(HERE, 5000, 0);
const drain = addedAsset({ id: 'drain', type: 'drain', name: '', note: '', ...HERE }, 'org');

/** The versions drawn in the tile here and in a far one, after a change. */
function drawnAfter(changed: Asset, drawn: Asset[]) {
  return [HERE, FAR].map((point) => {
    const { x, y } = tileAt(point, 15);
    return assetPatches(changed, drawn)
      .filter(([tile]) => tile.x === x && tile.y === y)
      .reduce((content, [, patch]) => patch(content)!, { assets: point === HERE ? drawn : [] })
      .assets.map(({ version }) => version);
  });
}

test('the map gains an added asset, follows a moved one, drops a retired one and ignores an old copy', () => {
  const changed = { ...drain, version: 2 };
  expect(drawnAfter(drain, [])).toEqual([[1], []]);
  expect(drawnAfter(changed, [drain])).toEqual([[2], []]);
  expect(drawnAfter(correctedAsset(changed, { position: FAR }), [drain])).toEqual([[], [2]]);
  expect(drawnAfter({ ...changed, retiredAt: '2027-01-06T10:00:00Z' }, [drain])).toEqual([[], []]);
  expect(drawnAfter(drain, [changed])).toEqual([[2], []]);
});
