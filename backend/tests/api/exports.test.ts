import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { DATASETS } from '../../src/export/datasets';
import { FORMATS } from '../../src/export/formats';
import { importFile } from '../../src/import/import-file';
import { fileWith } from '../support/import-files';
import { testJpeg } from '../support/photos';
import { startDepot } from '../support/work-orders';

const PLACE = { lat: -30.03, lng: -51.2 };
const FORMULA = '=SUM(A1:A9), "Οδός"\nsecond line';

test("each export holds the organization's own records, with text that no spreadsheet runs", async () => {
  const { server, id, inspector, issue, validatedDefect } = await startDepot();
  await (await server.organization('other.test')).seedDefects({});
  const defectId = await validatedDefect({ ...PLACE, note: FORMULA });
  await issue({ defectId, description: FORMULA });
  await issue({ defectId: await validatedDefect({ firstSeenAt: Date.now() + 1000 }) });
  const photoKeys = [await inspector.upload(await testJpeg())];
  await inspector.call('createInspection', {
    id: randomUUID(),
    ...PLACE,
    result: 'pass',
    notes: FORMULA,
    photoKeys,
  });
  const exported = (kind: keyof typeof DATASETS, format: keyof typeof FORMATS) =>
    text(FORMATS[format](DATASETS[kind].columns, DATASETS[kind].pages(server.services, id)));

  for (const [kind, column, count] of [
    ['defects', 'note', 2],
    ['work-orders', 'description', 2],
    ['inspections', 'notes', 1],
  ] as const) {
    const { features } = JSON.parse(await exported(kind, 'geojson'));
    const rows = parse(await exported(kind, 'csv'), { columns: true, bom: true });
    expect([features.length, rows.length]).toEqual([count, count]);
    expect(features[0]).toMatchObject({
      properties: { [column]: FORMULA },
      geometry: { type: 'Point', coordinates: [-51.2, -30.03] },
    });
    expect(rows[0]).toMatchObject({
      [column]: `'${FORMULA}`,
      latitude: '-30.03',
      longitude: '-51.2',
      WKT: 'POINT (-51.2 -30.03)',
    });
  }

  const file = await fileWith(await exported('defects', 'csv'));
  const again = await importFile(server.services, {
    kind: 'defects',
    file,
    organization: { id, timeZone: 'UTC' },
  });
  expect(again).toMatchObject({ imported: 0, skipped: [{ row: 2 }, { row: 3 }] });
});
