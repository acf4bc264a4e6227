import { truncate } from 'node:fs/promises';
import { distanceM, LIMITS, type Bounds } from '@road-inspect/domain';
import { describe, expect, test } from 'vitest';
import { readDefectRows } from '../../src/import/defect-rows';
import { readAssetRows, readRoadRows } from '../../src/import/network-rows';
import type { ReadOptions } from '../../src/import/options';
import { startReading } from '../../src/import/reading';
import { DateReader } from '../../src/import/values/dates';
import { featureCollection, fileWith, point, zippedShapefile } from '../support/import-files';

const TOWN: Bounds = [22.9, 40.6, 23, 40.7];

async function readDefects(content: string | Uint8Array, options: ReadOptions = {}) {
  const reading = await startReading(await fileWith(content), options, TOWN);
  const entries = readDefectRows(reading, 'Europe/Athens', Date.parse('2027-01-01'));
  return { ...reading, defects: entries.map(({ at, content }) => ({ ...at, ...content })) };
}

const CLEAN = `type,severity,status,latitude,longitude,date,note
pothole,4,open,40.635,22.945,2026-03-14,Città
crack,2,closed,40.63,22.95,2026-04-02,Left lane
`;
// prettier-ignore
const EXPECTED = [
  { lat: 40.635, lng: 22.945, type: 'pothole', severity: 4, isClosed: false, reportedAt: Date.parse('2026-03-13T22:00Z'), closedAt: null, note: 'Città', reference: null },
  { lat: 40.63, lng: 22.95, type: 'crack', severity: 2, isClosed: true, reportedAt: Date.parse('2026-04-01T21:00Z'), closedAt: null, note: 'Left lane', reference: null },
];

const withHeader = (header: string) => CLEAN.replace(/.*/, header);
const withDates = (first: string, second: string) =>
  CLEAN.replace('2026-03-14', first).replace('2026-04-02', second);
const withCells = (name: string, first: string, second: string) =>
  CLEAN.replace('latitude,longitude', name)
    .replace('40.635,22.945', `"${first}"`)
    .replace('40.63,22.95', `"${second}"`);

describe('a file as people save it gives what the clean one gives', () => {
  test.each(
    Object.entries({
      clean: CLEAN,
      'semicolons and decimal commas': CLEAN.replaceAll(',', ';').replaceAll('.', ','),
      'tabs, BOM and CRLF': `\uFEFF${CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r\n')}`,
      'a title and empty rows': `Road defects, spring\n\n${CLEAN.replaceAll('\n', '\n,,,,,,\n')}`,
      'padding and no-break spaces': CLEAN.replaceAll(',', ' , ').replace(
        'Left lane',
        'Left\u00a0lane\0',
      ),
      'other case, and units': withHeader(
        'TYPE,Severity (1-5),Status,GPS_Latitude,GPS_Longitude,Date Reported,NOTES',
      ),
      Spanish: withHeader('Tipo,Gravedad,Estado,Latitud,Longitud,Fecha,Descripción')
        .replace('pothole,4,open', 'Bache,4,Abierta')
        .replace('crack,2,closed', 'Grieta,2,Cerrada'),
      Italian: withHeader('Categoria,Gravità,Stato,Latitudine,Longitudine,Data,Note')
        .replace('pothole', 'Buche')
        .replace('closed', 'chiusa'),
      Ukrainian: withHeader('Тип,Серйозність,Статус,Широта,Довгота,Дата,Опис')
        .replace('pothole', 'Вибоїна')
        .replace('closed', 'Закрито'),
      Greek: withHeader(
        'ΤΥΠΟΣ,Σοβαρότητα,Κατάσταση,ΓΕΩΓΡΑΦΙΚΟ ΠΛΑΤΟΣ,Γεωγραφικό μήκος,Ημερομηνία,Σχόλια',
      )
        .replace('pothole', 'ΛΑΚΚΟΥΒΑ')
        .replace('closed', 'Κλειστό'),
      'a status that denies': CLEAN.replace('open', 'Not fixed'),
      'day first': withDates('14/03/2026', '2.4.26'),
      'month first': withDates('3/14/2026 12:00:00 AM', '04/02/2026'),
      'month names': withDates('"March 14th, 2026"', '2 Απριλίου 2026'),
      'spreadsheet serials': withDates('46095', '20260402'),
      'both coordinates in a cell': withCells('location', '(40.635, 22.945)', '40,63; 22,95'),
      'longitude first in a cell': withCells('lon_lat', '22.945 40.635', '22.95,40.63'),
      'degrees and minutes': withCells('GPS', `40°38'6""N 22°56'42""E`, `E22°57' N40°37.8'`),
      WKT: withCells('WKT', 'POINT (22.945 40.635)', 'multipoint((22.95 40.63))'),
    }),
  )('%s', async (_name, content) => {
    const { defects, skipped } = await readDefects(content);
    expect(skipped).toEqual([]);
    expect(defects).toEqual(EXPECTED);
  });
});

describe('what is ambiguous is refused, and the flag that is named settles it', () => {
  const swapped = withHeader('type,severity,status,longitude,latitude,date,note');
  const mercator = withHeader('type,severity,status,y,x,date,note')
    .replace('40.635,22.945', '4958652.407,2554225.716')
    .replace('40.63,22.95', '4957918.982,2554782.314');
  test.each<[string, string | Buffer, RegExp, ReadOptions]>([
    [
      'bytes that are not UTF-8',
      Buffer.from(CLEAN, 'latin1'),
      /not UTF-8.*--encoding/,
      { encoding: 'windows-1252' },
    ],
    [
      'UTF-16',
      Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'),
      /not UTF-8.*--encoding/,
      { encoding: 'utf-16le' },
    ],
    [
      'swapped coordinates',
      swapped,
      /look swapped.*far from the organization's roads.*--swap/,
      { swap: true },
    ],
    ['projected coordinates', mercator, /not degrees.*--crs/, { crs: 'EPSG:3857' }],
    [
      'unusual column names',
      withHeader('type,severity,status,a,b,date,note'),
      /no coordinates.*--map lat=/,
      { map: { lat: 'a', lng: 'B' } },
    ],
  ])('%s', async (_name, content, message, flags) => {
    await expect(readDefects(content)).rejects.toThrow(message);
    const { defects } = await readDefects(content, flags);
    expect(defects).toEqual(
      EXPECTED.map((defect) => ({
        ...defect,
        lat: expect.closeTo(defect.lat, 5),
        lng: expect.closeTo(defect.lng, 5),
      })),
    );
  });

  test('day against month', async () => {
    const content = withDates('03/04/2026', '04/02/2026');
    await expect(readDefects(content)).rejects.toThrow(/"03\/04\/2026" in row 2.*--date-order/);
    expect((await readDefects(content, { dateOrder: 'mdy' })).defects[1]).toEqual(EXPECTED[1]);
    await expect(readDefects(withDates('14/03/2026', '04/22/2026'))).rejects.toThrow(
      /day first, but.*month first/,
    );
  });

  test('positions that only look swapped', async () => {
    const { defects } = await readDefects(swapped, { swap: false });
    expect(defects[0]).toMatchObject({ lat: 22.945, lng: 40.635 });
  });
});

test.each([
  ['empty', ' \n', /empty/],
  ['cut inside quotes', `${CLEAN}crack,2,open,40.63,22.95,2026-04-02,"Left`, /not complete CSV/],
  [
    'cut inside JSON',
    featureCollection([{}, point(22.95, 40.63)]).slice(0, -9),
    /not complete, valid JSON/,
  ],
  ['JSON of another kind', '{"rows":[]}', /not GeoJSON/],
])('a file that is %s is refused', async (_name, content, message) => {
  await expect(readDefects(content)).rejects.toThrow(message);
});

test('a file past the limit is refused unread', async () => {
  const file = await fileWith('');
  await truncate(file, LIMITS.importBytes + 1);
  await expect(startReading(file, {})).rejects.toThrow(/over 200 MB/);
});

test('each row that is left out is listed with its number and cause', async () => {
  const { defects, skipped, notices } = await readDefects(`id,status,severity,date,lat,lng
1,Open,,,40.63,22.95
2,Open,,,,

3,Open,,,0,0
4,Open - Dup,,,40.63,22.95
5,Cancelled,,,40.63,22.95
6,Open,9,,40.63,22.95
7,Open,,31/04/2026,40.63,22.95
8,Open,,2031-01-01,40.63,22.95
9,Open,,,22.95,40.63
10,Open,,,40,63,22,95
1,Open,,,40.64,22.95
12,Open,,,n/a,22.95
13,Open,,,40.6`);

  expect(defects).toMatchObject([{ type: 'other', severity: 3 }]);
  expect(notices.join()).toContain('they get severity 3');
  expect(Object.fromEntries(skipped.map(({ row, reason }) => [row, reason]))).toEqual({
    3: 'has no position',
    5: expect.stringContaining('0,0'),
    6: expect.stringContaining('duplicate'),
    7: expect.stringContaining('dismissed'),
    8: expect.stringContaining('severity "9"'),
    9: 'has "31/04/2026" for a date',
    10: expect.stringContaining('in the future'),
    11: expect.stringContaining('swapped'),
    12: expect.stringContaining('8 cells under 6 columns'),
    13: 'repeats the id "1" of row 2',
    14: expect.stringContaining('not a coordinate'),
    15: expect.stringContaining('cut short'),
  });
});

test('a last line of totals is listed and left out, even when its sums look like a position', async () => {
  const rows = 'note,severity,lat,lng\nTotal,2,40.635,22.945\nLeft lane,2,40.63,22.95\n';

  for (const label of ['Total', 'GRAND TOTAL:', 'Σύνολο', 'Разом']) {
    const { defects, skipped } = await readDefects(`${rows}${label},4,81.265,45.895\n,,,\n`);
    expect(defects.map(({ note }) => note)).toEqual(['Total', 'Left lane']);
    expect(skipped).toEqual([{ row: 4, reason: 'is a line of totals' }]);
  }
  expect((await readDefects(`${rows}Total collapse,5,40.64,22.95\n`)).defects).toHaveLength(3);
});

test('degrees are preferred to projected columns, and the type is read where it is understood', async () => {
  const { defects, finder } = await readDefects(
    'x_coordinate,y_coordinate,request_type,request_reason,state,latitude,longitude\n1168321.5,1918084.1,Roads,Pothole in Street,IL,40.63,22.95\n',
  );
  expect(defects).toMatchObject([{ lat: 40.63, lng: 22.95, type: 'pothole' }]);
  expect(Object.fromEntries(finder.used)).toEqual({
    lat: 'latitude',
    lng: 'longitude',
    type: 'request_reason',
  });
});

test.each([
  ['2026-07-01 14:30', '2026-07-01T11:30Z'],
  ['2026-07-01T14:30:00.250Z', '2026-07-01T14:30:00.250Z'],
  ['2026/07/01 14:30:00-05', '2026-07-01T19:30Z'],
  ['1/7/2026 2:30 μ.μ.', '2026-07-01T11:30Z'],
  ['2026-03-29 12:00', '2026-03-29T09:00Z'],
  ['1 de julio de 2026', '2026-06-30T21:00Z'],
  ['1 липня 2026 р.', '2026-06-30T21:00Z'],
  ['20260701143000', '2026-07-01T11:30Z'],
  ['Wed Jul 01 14:30:00 UTC 2026', '2026-07-01T14:30Z'],
  ['01-Jul-26', '2026-06-30T21:00Z'],
  ['1782916200000', '2026-07-01T14:30Z'],
])('the date %s in Athens is %s', (cell, instant) => {
  expect(new DateReader('dmy', 'Europe/Athens').read(cell)).toBe(Date.parse(instant));
});

test('roads keep every part, lose their heights, and are found under cut column names', async () => {
  // prettier-ignore
  const [west, east] = [[[22.94, 40.63], [22.95, 40.63]], [[22.96, 40.63], [22.97, 40.63]]];
  const content = featureCollection(
    [
      { distname: 'High Street', classifica: 'B Road' },
      { type: 'MultiLineString', coordinates: [west, east] },
    ],
    [
      { roadnumber: 'A4', classifica: 'A Road' },
      { type: 'MultiLineString', coordinates: [west.map((vertex) => [...vertex, 12])] },
    ],
    [{}, point(22.95, 40.63)],
    [{}, null],
  );
  const reading = await startReading(await fileWith(content, 'roads.geojson'), {});

  expect(readRoadRows(reading).map(({ content }) => content)).toEqual([
    {
      name: 'High Street',
      ref: null,
      roadClass: 'secondary',
      geometry: { type: 'MultiLineString', coordinates: [west, east] },
    },
    {
      name: 'A4',
      ref: 'A4',
      roadClass: 'primary',
      geometry: { type: 'LineString', coordinates: west },
    },
  ]);
  expect(reading.skipped.map(({ row }) => row).sort()).toEqual([3, 4]);
});

describe('a zipped shapefile', () => {
  const GREEK_GRID =
    'PROJCS["Greek_Grid",GEOGCS["GCS_GGRS_1987",DATUM["D_GGRS_1987",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",24.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';
  // 40.63 N, 22.95 E as GDAL projects it.
  const ON_GRID = [411050.47, 4497928.57];
  const ODOS_IN_WINDOWS_1253 = Buffer.from([0xcf, 0xe4, 0xfc, 0xf2]);

  async function read(sideFiles: Record<string, string>, options: ReadOptions = {}) {
    const file = await fileWith(
      zippedShapefile(ON_GRID, ODOS_IN_WINDOWS_1253, sideFiles),
      'signs.zip',
    );
    return readAssetRows(await startReading(file, options))[0]!;
  }

  test.each<[Record<string, string>, ReadOptions]>([
    [{ prj: GREEK_GRID, cpg: '1253' }, {}],
    [{}, { crs: 'EPSG:2100', encoding: 'windows-1253' }],
  ])('is reprojected with its datum shift, and decoded (%#)', async (sideFiles, options) => {
    const { at, content } = await read(sideFiles, options);
    expect(distanceM(at, { lat: 40.63, lng: 22.95 })).toBeLessThan(1);
    expect(content.name).toBe('Οδός');
  });

  test('is refused where it would be misread', async () => {
    const onUnknownDatum = GREEK_GRID.replace('D_GGRS_1987', 'D_Local').replace(
      '6378137.0',
      '6378388.0',
    );
    await expect(read({ cpg: '1253' })).rejects.toThrow(/--crs/);
    await expect(read({ cpg: '1253', prj: onUnknownDatum })).rejects.toThrow(/datum.*--crs/);
    await expect(read({ prj: GREEK_GRID })).rejects.toThrow(/--encoding/);
    await expect(startReading(await fileWith('PK', 'signs.zip'), {})).rejects.toThrow(/damaged/);
  });
});
