import { LIMITS } from '@road-inspect/domain';
import type { NewAsset, NewRoad } from '../application/network/save-network';
import { ROAD_NAME_COLUMNS } from './column-names';
import { wordsOf, type Column } from './columns';
import { readEntries, withinLimit, type Entry } from './entries';
import { RowFault } from './faults';
import { isBlank } from './formats/source-table';
import { inferAssetType, inferName, inferRoadClass } from './inference/network-columns';
import { geometryOfRow, placeRows, type PlacedRow } from './positions';
import type { Reading } from './reading';
import { knownAssetTypeOf, roadClassOf } from './values/network-words';

export const UNTYPED_ASSET = 'asset';

export type RoadContent = Omit<NewRoad, 'externalId'>;
export type AssetContent = Omit<NewAsset, 'externalId'>;

export function readRoadRows(reading: Reading): Entry<RoadContent>[] {
  const { finder, notices } = reading;
  const rows = placeRows(reading, true);
  // Our own export has the source's id beside ours.
  const idColumn = finder.find('id', ([first]) => finder.named(['external id'])[0] ?? first);
  const ref = finder.find('ref');
  let name = finder.find('name', () =>
    finder.mostUnderstood(finder.named(ROAD_NAME_COLUMNS), Boolean),
  );
  const roadClass =
    finder.find('class', (named) => finder.mostUnderstood(named, roadClassOf)) ??
    inferRoadClass(reading);
  name ??= inferName(reading, 'road');
  if (!name) notices.push('No column gives the names. If one does, give --map name=COLUMN.');
  if (!roadClass) notices.push('No column gives the class, so each is a local road.');

  return readEntries(reading, rows, {
    idColumn,
    read(row) {
      const geometry = geometryOfRow(row);
      if (geometry.type !== 'LineString' && geometry.type !== 'MultiLineString')
        throw new RowFault(`is a ${geometry.type}, and a road is a line`);
      return {
        name: withinLimit(name?.read(row) || ref?.read(row) || '', LIMITS.titleLength, 'name'),
        ref: withinLimit(ref?.read(row) ?? '', LIMITS.titleLength, 'ref') || null,
        roadClass: roadClassOf(roadClass?.read(row) ?? '') ?? 'local',
        geometry,
      };
    },
    identity: geometryOfRow,
    mayShareId: true,
  });
}

/** A column such as "Sign_Type" shows that the file is an inventory of one kind of asset. */
function typeOfInventory({ table, finder }: Reading): string | undefined {
  if (finder.named(['type', 'kind', 'asset type']).length > 0) return undefined;
  return table.columns
    .map(wordsOf)
    .map((words) => (words.pop() === 'type' ? knownAssetTypeOf(words.join(' ')) : undefined))
    .find(Boolean);
}

function propertiesIn(columns: Column[], row: PlacedRow): Record<string, string> {
  const filled = columns
    .map((column) => [column.name, column.read(row)] as const)
    .filter(([, text]) => !isBlank(text));
  return Object.fromEntries(
    filled.map(([name, text]) => [
      name,
      text.length > LIMITS.noteLength ? `${text.slice(0, LIMITS.noteLength)}…` : text,
    ]),
  );
}

export function readAssetRows(reading: Reading): Entry<AssetContent>[] {
  const { finder, options, notices } = reading;
  const rows = placeRows(reading, false);
  const givenType = options.type ?? typeOfInventory(reading);
  const idColumn = finder.find('id');
  const ref = finder.find('ref');
  let name = finder.find('name', (named) => finder.mostUnderstood(named, Boolean));
  const type =
    finder.find('type', ([first]) => (givenType ? undefined : first)) ??
    (givenType ? undefined : inferAssetType(reading));
  name ??= inferName(reading, 'asset');
  const otherColumns = finder.unused().concat(ref ?? []);
  const usualType = givenType ?? UNTYPED_ASSET;
  if (!type)
    notices.push(
      `Each asset has the type "${usualType}". Set another with --type or --map type=COLUMN.`,
    );

  return readEntries(reading, rows, {
    idColumn,
    read(row) {
      const typeText = withinLimit(type?.read(row) || usualType, LIMITS.titleLength, 'type');
      return {
        type: knownAssetTypeOf(typeText) ?? typeText,
        name: withinLimit(name?.read(row) || ref?.read(row) || '', LIMITS.titleLength, 'name'),
        geometry: geometryOfRow(row),
        properties: propertiesIn(otherColumns, row),
      };
    },
    // Importing again with another --type corrects the assets, and does not double them.
    identity: (_row, content) => [content.geometry, content.name, type ? content.type : null],
    mayShareId: true,
  });
}
