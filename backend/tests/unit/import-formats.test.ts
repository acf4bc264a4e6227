import { expect, test } from 'vitest';
import { readDefectRows } from '../../src/import/defect-rows';
import { readAssetRows, readRoadRows } from '../../src/import/network-rows';
import type { ReadOptions } from '../../src/import/options';
import { startReading } from '../../src/import/reading';
import { fileWith } from '../support/import-files';
import { geoPackage, workbook, zipOf } from '../support/import-formats';

const read = async (content: string | Uint8Array, name: string, options: ReadOptions = {}) =>
  startReading(await fileWith(content, name), options);

async function defectsIn(...file: Parameters<typeof read>) {
  const entries = readDefectRows(await read(...file), 'Europe/Athens', Date.parse('2027-01-01'));
  return entries.map(({ row, at, content }) => ({ row, ...at, ...content }));
}

const REPORTS = [
  ['Spring survey'],
  [],
  ['id', 'type', 'lat', 'lng', 'Logged', 'Repaired'],
  [7, 'Λακκούβα', 40.63, 22.95, new Date('2026-07-01T14:30Z'), true],
  [8, 'Crack', '40,64', '22,95', new Date('2026-07-02'), false],
  ['Total', 2],
];

test("a workbook's one table is found, with its dates in the organization's zone", async () => {
  const file = workbook({ About: [['Made by the roads office']], Reports: REPORTS, Blank: [] });
  expect(await defectsIn(file, 'reports.xlsx')).toMatchObject([
    {
      row: 4,
      reference: '7',
      type: 'pothole',
      reportedAt: Date.parse('2026-07-01T11:30Z'),
      isClosed: true,
    },
    {
      row: 5,
      lat: 40.64,
      type: 'crack',
      reportedAt: Date.parse('2026-07-01T21:00Z'),
      isClosed: false,
    },
  ]);
});

test('of several tables or layers, --layer chooses one', async () => {
  const years = workbook({ Old: REPORTS.slice(0, 4), New: REPORTS });
  await expect(read(years, 'a.xlsx')).rejects.toThrow(/"Old", "New".*--layer/);
  await expect(read(years, 'a.xlsx', { layer: 'Newer' })).rejects.toThrow(/names none/);
  expect(await defectsIn(years, 'a.xlsx', { layer: 'old' })).toHaveLength(1);
  await expect(read(geoPackage({ roads: [], signs: [] }), 'a.gpkg')).rejects.toThrow(/--layer/);
});

test('a GeoPackage is reprojected, and a geometry that cannot be read costs only its row', async () => {
  const line = 'MULTILINESTRING Z ((2554225.716 4958652.407 3, 2554782.314 4957918.982 4))';
  const file = geoPackage({
    'main roads': [
      [line, 'Εγνατία'],
      [null, 'Ermou'],
    ],
    signs: [],
  });
  const reading = await read(file, 'city.gpkg', { layer: 'main roads' });

  expect(readRoadRows(reading)).toMatchObject([
    {
      key: '1',
      content: {
        name: 'Εγνατία',
        geometry: {
          coordinates: [
            [22.945, 40.635],
            [22.95, 40.63],
          ],
        },
      },
    },
  ]);
  expect(reading.skipped).toEqual([{ row: 2, reason: 'has a geometry that is not valid' }]);
});

const at = '<Point><coordinates>22.95,40.63,0</coordinates></Point>';
const KML = `<?xml version="1.0" encoding="UTF-8"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>
  <Style id="red"><IconStyle><color>ff0000ff</color></IconStyle></Style>
  <Folder><name>Potholes</name><Placemark><name>P1</name><styleUrl>#red</styleUrl>
    <description><![CDATA[<b>Deep</b> &amp; wide]]></description><TimeStamp><when>2026-07-01T10:00:00Z</when></TimeStamp>
    <ExtendedData><Data name="status"><value>Closed</value></Data></ExtendedData>${at}</Placemark></Folder>
  <Folder><name>Cracks</name><Placemark><description><![CDATA[<table><tr><td><table>
    <tr><td>status</td><td>Open</td></tr><tr bgcolor="#eee"><td>severity</td><td>4</td></tr>
    <tr><td>Ward</td><td>&lt;Null&gt;</td></tr></table></td></tr></table>]]></description>${at}</Placemark></Folder>
</Document></kml>`;

test.each([
  ['map.kml', KML],
  ['map.kmz', zipOf({ 'doc.kml': KML, 'icon.png': '' })],
])(
  "%s gives its folders, its data and its descriptions' tables as columns",
  async (name, content) => {
    expect(await defectsIn(content, name)).toMatchObject([
      {
        lat: 40.63,
        lng: 22.95,
        type: 'pothole',
        isClosed: true,
        note: 'Deep & wide',
        reportedAt: Date.parse('2026-07-01T10:00Z'),
      },
      { type: 'crack', isClosed: false, severity: 4, note: '' },
    ]);
    const [only, other] = readAssetRows(await read(content, name, { layer: 'Cracks' }));
    expect([only?.content.properties, other]).toEqual([
      { folder: 'Cracks', status: 'Open', severity: '4' },
      undefined,
    ]);
  },
);

test.each([
  ['a.xlsx', 'id,lat,lng', /workbook is damaged/],
  ['a.xlsx', zipOf({ 'a.xml': '' }), /workbook is damaged/],
  ['a.xlsx', '', /empty/],
  ['a.xls', 'old', /Save the spreadsheet as .xlsx/],
  ['a.gpkg', 'id,lat,lng'.repeat(20), /GeoPackage is damaged/],
  ['a.kml', KML.slice(0, -200), /KML is damaged/],
  ['a.kml', '<kml><NetworkLink/></kml>', /no placemarks/],
  ['a.kmz', 'PK', /KMZ is damaged/],
])('%s that cannot be read is refused (%#)', async (name, content, message) => {
  await expect(read(content, name)).rejects.toThrow(message);
});
