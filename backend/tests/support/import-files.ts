import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { scratchFolder } from './scratch';

export async function fileWith(content: string | Uint8Array, name = 'data.csv') {
  const file = join(await scratchFolder(), name);
  await writeFile(file, content);
  return file;
}

export function featureCollection(...features: [properties: object, geometry: object | null][]) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map(([properties, geometry]) => ({ type: 'Feature', properties, geometry })),
  });
}

export const point = (lng: number, lat: number) => ({ type: 'Point', coordinates: [lng, lat] });

/** One street that runs east through the test town's centre. */
// prettier-ignore
export const MAIN_STREET = featureCollection([
  { id: 'r1', name: 'Οδός Εγνατία', highway: 'primary' },
  { type: 'LineString', coordinates: [[22.94, 40.63], [22.96, 40.63]] },
]);

/** Open potholes on a grid, numbered from 0. */
export function manyReports(count: number) {
  const rows = Array.from(
    { length: count },
    (_, id) => `${id},pothole,${40.63 + (id % 200) / 1e4},${22.95 + Math.floor(id / 200) / 1e4}`,
  );
  return ['id,type,lat,lng', ...rows].join('\n');
}

/** A shapefile of one point with one column, NAME. */
export function zippedShapefile(
  [x, y]: number[],
  name: Buffer,
  sideFiles: Record<string, string> = {},
) {
  const shp = Buffer.alloc(128);
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(64, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(1, 32);
  shp.writeInt32BE(1, 100);
  shp.writeInt32BE(10, 104);
  shp.writeInt32LE(1, 108);
  shp.writeDoubleLE(x!, 112);
  shp.writeDoubleLE(y!, 120);

  const header = Buffer.alloc(66);
  header.writeUInt8(3, 0);
  header.writeUInt32LE(1, 4);
  header.writeUInt16LE(65, 8);
  header.writeUInt16LE(1 + name.length, 10);
  header.write('NAME', 32);
  header.write('C', 43);
  header.writeUInt8(name.length, 48);
  header.write('\r ', 64);

  const others = Object.entries(sideFiles).map(([extension, text]) => [
    `signs.${extension}`,
    Buffer.from(text),
  ]);
  return zipSync({
    'signs.shp': shp,
    'signs.dbf': Buffer.concat([header, name]),
    ...Object.fromEntries(others),
  });
}
