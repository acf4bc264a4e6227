import { describe, expect, test } from 'vitest';
import { readDefectRows } from '../../src/import/defect-rows';
import { readAssetRows, readRoadRows } from '../../src/import/network-rows';
import type { ReadOptions } from '../../src/import/options';
import { startReading } from '../../src/import/reading';
import { fileWith } from '../support/import-files';

/** Each of `rows` is given a position. */
async function reading(
  [header, ...rows]: string[],
  options: ReadOptions = {},
  position = ['lat,lng', '40.63,22.95'],
) {
  const lines = [`${header},${position[0]}`, ...rows.map((row) => `${row},${position[1]}`)];
  return startReading(await fileWith(lines.join('\n')), options);
}

async function defects(rows: string[], options?: ReadOptions) {
  return readDefectRows(await reading(rows, options), 'UTC', Date.parse('2027-01-01')).map(
    ({ content }) => content,
  );
}

const [MAY, JUNE, JULY] = ['2024-05-17', '2024-06-23', '2024-07-30'].map(Date.parse);
const CLOSED_THEN_OPEN = [{ isClosed: true }, { isClosed: false }];
const DATED = [
  { reportedAt: MAY, closedAt: JUNE },
  { reportedAt: JULY, isClosed: false },
];

describe('a column with one reading is used, whatever its name', () => {
  test.each<[string, string[], object[]]>([
    [
      'dates',
      [
        'WRAPPED_UP_END,LOGGED_TS,EDITED',
        '2024-06-23,2024-05-17,2025-01-01',
        ',2024-07-30,2025-01-01',
      ],
      DATED,
    ],
    ['one date', ['Quando,zip', '17 May 2024,45202'], [{ reportedAt: MAY }]],
    ['serial dates', ['INTAKE_DT,zip', '45429,45202'], [{ reportedAt: MAY }]],
    ['epoch dates', ['A', `${MAY}`], [{ reportedAt: MAY }]],
    ['an empty usual column', ['date,Eingang', ',2024-05-17'], [{ reportedAt: MAY }]],
    [
      'a date that only closed rows have',
      ['date,status,B', '2024-05-17,closed,2024-06-23', '2024-07-30,open,'],
      DATED,
    ],
    [
      'status words',
      ['WO_PHASE,city', 'Finished,New York', 'Scheduled,New York'],
      CLOSED_THEN_OPEN,
    ],
    ['two statuses that agree', ['A,B', 'Closed,Patched', 'Open,'], CLOSED_THEN_OPEN],
    ['a flag for done', ['isRepaired,school', '1,N', '0,Y'], CLOSED_THEN_OPEN],
    ['a flag for open', ['still_open', 'no', 'yes'], CLOSED_THEN_OPEN],
    [
      'a flag for duplicates',
      ['status,DUPLICATE', 'closed,false', 'open,true', 'open,false'],
      CLOSED_THEN_OPEN,
    ],
    [
      'defect words',
      ['type,Theme', 'Complaint,Deep pot hole', 'Complaint,Cracks'],
      [{ type: 'pothole' }, { type: 'crack' }],
    ],
    [
      'defect words in the note',
      ['note', 'A pothole', 'Oil'],
      [{ type: 'pothole' }, { type: 'other', note: 'Oil' }],
    ],
    ['severity words', ['Risk', 'High', 'medium'], [{ severity: 4 }, { severity: 3 }]],
    [
      'a stage of work, and a closing date',
      ['state,status,closed', 'New York,Inspected,2024-06-23', 'New York,Inspected,'],
      CLOSED_THEN_OPEN,
    ],
    [
      'a closing date beside the state of an address',
      ['state,closed', 'New York,2024-06-23', 'New York,'],
      CLOSED_THEN_OPEN,
    ],
    [
      'a reference by its name and its values',
      ['house_no,DefNum', '1,DB1', '2,DB2'],
      [{ reference: 'DB1' }, {}],
    ],
    [
      'nothing in a row that looks like a header',
      ['A,B,C,D', 'Ref,Note,Type,40.6401'],
      [{ type: 'other' }],
    ],
    ['a reference', ['Ref', 'R1'], [{ reference: 'R1' }]],
    [
      'nothing, in postcodes, counts and addresses',
      ['zip,case,holes,site', '45202,1715900000,1,12 May Street'],
      [{ reportedAt: null, isClosed: false, type: 'other' }],
    ],
  ])('%s', async (_name, rows, expected) => {
    expect(await defects(rows)).toMatchObject(expected);
  });

  test('a position inside text', async () => {
    const sites = [
      '"9 Quay St (40.6401, 22.9444)"',
      'Old Rd POINT (22.9452 40.641)',
      '"https://maps.test/?q=40.642,22.946"',
      'Old Rd 1.5 2.5',
    ];
    const read = await reading(['Where', ...sites], {}, ['size', '12 / 14']);
    expect(readDefectRows(read, 'UTC', 0).map(({ at }) => [at.lat, at.lng])).toEqual([
      [40.6401, 22.9444],
      [40.641, 22.9452],
      [40.642, 22.946],
    ]);
    expect(read.skipped).toEqual([{ row: 5, reason: expect.stringContaining('for a position') }]);
  });

  test('the names and classes of roads, and the names and types of assets', async () => {
    const line = ['L', '"LINESTRING (22.94 40.63, 22.95 40.63)"'];
    const roads = async (rows: string[]) =>
      readRoadRows(await reading(rows, {}, line)).map(({ content }) => content);
    expect(
      await roads(['FROM_ST,K,TXT', 'Quay St,A Road,Mill Road', 'Old Rd,Local Road,Quay St']),
    ).toMatchObject([
      { name: 'Mill Road', roadClass: 'primary' },
      { name: 'Quay St', roadClass: 'local' },
    ]);
    expect(await roads(['TIE,pinta', 'Aleksanterinkatu,paved', 'Bulevardi,paved'])).toMatchObject([
      {},
      { name: 'Bulevardi' },
    ]);
    await expect(roads(['A,B', 'Mill Road,Quay St'])).rejects.toThrow(
      /"A", "B" may hold each road's name.*--map name=/,
    );
    expect(
      readAssetRows(await reading(['OBJ,SITE_NM,owner_name', 'Street light,Quay,City'])),
    ).toMatchObject([
      { content: { type: 'street_lamp', name: 'Quay', properties: { owner_name: 'City' } } },
    ]);
  });
});

describe('any other doubt stops the import, and the flag that is named settles it', () => {
  test.each<[string[], RegExp, ReadOptions, object[]]>([
    [
      ['A,B', '2024-05-17,2024-06-23', '2024-07-30,'],
      /"A", "B" may hold the date of each report.*--map reported=/,
      { map: { reported: 'A', closed: 'B' } },
      DATED,
    ],
    [
      ['date,B', '2024-05-17,2024-06-23', '2024-07-30,'],
      /--map closed="B"/,
      { map: { closed: 'B' } },
      DATED,
    ],
    [
      ['modified', '2024-05-17'],
      /--map reported="modified"/,
      { map: { reported: '' } },
      [{ reportedAt: null }],
    ],
    [
      ['erledigt', 'TRUE', 'FALSE'],
      /--map status="erledigt"/,
      { map: { status: 'erledigt' } },
      CLOSED_THEN_OPEN,
    ],
    [
      ['status', 'C', 'O'],
      /"status".*"C", "O".*--status/,
      { status: { c: 'closed', o: 'open' } },
      CLOSED_THEN_OPEN,
    ],
    [['status', '1', '0'], /--status/, { status: { 1: 'closed', 0: 'open' } }, CLOSED_THEN_OPEN],
    [
      ['A,B', 'closed,open', 'open,closed'],
      /--map status=COLUMN/,
      { map: { status: 'A' } },
      CLOSED_THEN_OPEN,
    ],
    [['A,B', 'Pothole,Signs'], /--map type=COLUMN/, { map: { type: 'A' } }, [{ type: 'pothole' }]],
    [
      ['WO_STATUS', 'CMP'],
      /"WO_STATUS".*--status/,
      { status: { CMP: 'closed' } },
      [{ isClosed: true }],
    ],
    [
      ['intake_date', '2024-W20-5'],
      /--map reported="intake_date"/,
      { map: { reported: '' } },
      [{}],
    ],
    [['A', '45429'], /--map reported="A"/, { map: { reported: 'A' } }, [{ reportedAt: MAY }]],
    [
      ['A', '2024-06-23', ''],
      /--map reported="A"/,
      { map: { reported: '', closed: 'A' } },
      CLOSED_THEN_OPEN,
    ],
    [
      ['created,A,closed', '2025-01-01,2024-05-17,2024-06-23'],
      /close before.*"created"/,
      { map: { reported: 'A' } },
      [DATED[0]!],
    ],
    [['priority', '1'], /--map severity="priority"/, { severity: 2 }, [{ severity: 2 }]],
  ])('%j', async (rows, message, flags, expected) => {
    await expect(defects(rows)).rejects.toThrow(message);
    expect(await defects(rows, flags)).toMatchObject(expected);
  });
});
