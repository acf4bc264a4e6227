import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { commandLine } from '../support/command-line';
import { fileWith, MAIN_STREET } from '../support/import-files';
import { workbook } from '../support/import-formats';
import { scratchFolder } from '../support/scratch';

test('a road file is replaced after a dry run, exported for its owner alone, and undone', async () => {
  const dataFolder = await scratchFolder();
  const cli = commandLine({ dataFolder });
  await cli.run('org', 'add', 'City Roads');
  await cli.run('import', 'roads', await fileWith(MAIN_STREET, 'old.geojson'));
  const rows = [
    ['name', 'WKT'],
    ['Ermou', 'LINESTRING (22.94 40.64, 22.95 40.64)'],
  ];
  const newer = await fileWith(workbook({ Roads: rows }), 'new.xlsx');

  expect(await cli.run('import', 'roads', newer, '--dry-run')).toContain(
    'does not mention 1 earlier road',
  );
  const { stderr } = await cli.attempt(['import', 'roads', newer, '--replace', '--dry-run']);
  expect(stderr).toContain('Would retire 1 road that the file no longer has: Οδός Εγνατία (r1).');
  expect(await cli.run('import', 'roads', newer, '--replace')).toContain('1 retired');

  const out = join(dataFolder, 'roads.geojson');
  await cli.run('export', 'roads', '--format', 'geojson', '--out', out);
  expect((await stat(out)).mode & 0o077).toBe(0);
  expect(await cli.run('import', 'undo')).toMatch(/new\.xlsx.*1 road removed, 1 restored/);
});
