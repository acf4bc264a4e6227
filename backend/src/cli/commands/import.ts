import { Argument, InvalidArgumentError, Option, type Command } from 'commander';
import type { ImportKind } from '../../adapters/database/tables/imports';
import { COLUMN_NAMES, type Field } from '../../import/column-names';
import type { ImportRequest, ImportResult } from '../../import/import-file';
import { READ_FORMATS, REPORT_STATES, type ReadOptions } from '../../import/options';
import { wholeNumber } from '../arguments';
import { jsonOption, orgCommand, withOrganization, type OrgOptions } from '../data-command';
import { counted, oneLine, printResult } from '../output';

interface ImportOptions extends OrgOptions, ReadOptions {
  dryRun?: boolean;
}

const KINDS: ImportKind[] = ['roads', 'assets', 'defects'];
const FIELDS = Object.keys(COLUMN_NAMES) as Field[];
const OTHER_SPELLINGS: Record<string, Field> = {
  latitude: 'lat',
  lon: 'lng',
  longitude: 'lng',
  geometry: 'position',
  date: 'reported',
};
const ROWS_WORTH_PROGRESS = 20_000;

function parseMapping(text: string, earlier: ReadOptions['map']): ReadOptions['map'] {
  const [, name = '', column = ''] = /^(\w+)=(.*)$/s.exec(text) ?? [];
  const field = FIELDS.find((known) => known === name || known === OTHER_SPELLINGS[name]);
  if (!field)
    throw new InvalidArgumentError(`Give FIELD=COLUMN, with one of ${FIELDS.join(', ')}.`);
  return { ...earlier, [field]: column };
}

function parseStatus(text: string, earlier: ReadOptions['status']): ReadOptions['status'] {
  const [, word = '', name] = /^(.+)=(\w+)$/s.exec(text) ?? [];
  const state = REPORT_STATES.find((known) => known === name);
  if (!state)
    throw new InvalidArgumentError(`Give WORD=STATE, with one of ${REPORT_STATES.join(', ')}.`);
  return { ...earlier, [word]: state };
}

/** A line for each tenth of a long import, which suits a terminal and a log alike. */
function progressPrinter(): (written: number, total: number) => void {
  let printedTenths = 0;
  return (written, total) => {
    const tenths = Math.floor((10 * written) / total);
    if (total < ROWS_WORTH_PROGRESS || tenths === printedTenths) return;
    printedTenths = tenths;
    console.error(`Written ${written.toLocaleString('en')} of ${counted(total, 'row')}`);
  };
}

/** Reading can be killed outright. From the first write on, a signal has the import undone first. */
function terminalControls(): Pick<ImportRequest, 'onRead' | 'onProgress' | 'signal'> {
  const stopping = new AbortController();
  return {
    signal: stopping.signal,
    onProgress: progressPrinter(),
    onRead(columns, notices) {
      const used = [...columns].map(([field, column]) => `${field}=${column}`).join(', ');
      for (const line of [`Columns used: ${used || 'none'}`, ...notices])
        console.error(oneLine(line));
      for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
        process.on(signal, () =>
          stopping.abort(new Error('The import was stopped, and nothing was imported.')),
        );
    },
  };
}

function printOutcome(kind: ImportKind, options: ImportOptions, result: ImportResult): void {
  const { imported, updated, unchanged, skipped } = result;
  const [changed, same, left] = [updated, unchanged, skipped.length].map((count) =>
    count.toLocaleString('en'),
  );
  const summary = `${options.dryRun ? 'Dry run: would import' : 'Imported'} ${counted(imported, kind.slice(0, -1))}; ${changed} updated, ${same} unchanged, ${left} skipped.`;
  if (!options.json)
    for (const { row, reason } of skipped) console.log(oneLine(`Row ${row} ${reason}.`));
  printResult(options, result, summary);
}

export function addImportCommand(program: Command): void {
  orgCommand(program, 'import', 'import roads, assets or past defects')
    .addArgument(new Argument('<kind>', 'what the file holds').choices(KINDS))
    .argument('<file>', READ_FORMATS)
    .option('--dry-run', 'say what would happen, and write nothing')
    .option(
      '--map <field=column>',
      `take a field from this column, or from none if it is left empty; repeatable. Fields: ${FIELDS.join(', ')}`,
      parseMapping,
    )
    .option('--layer <name>', 'the sheet, layer or KML folder to read, in a file of several')
    .option(
      '--status <word=state>',
      `what one of the file's statuses means; repeatable. States: ${REPORT_STATES.join(', ')}`,
      parseStatus,
    )
    .option('--crs <crs>', 'the coordinate system, such as EPSG:2100, or a PROJ definition')
    .option('--swap', 'exchange latitude and longitude')
    .option('--no-swap', 'take latitude and longitude as they are, even if they look swapped')
    .option('--encoding <name>', 'the encoding of a file that is not UTF-8, such as windows-1253')
    .addOption(
      new Option('--date-order <order>', 'how to read dates such as 03/04/2026').choices([
        'dmy',
        'mdy',
      ]),
    )
    .option('--type <type>', 'the type of every asset or defect in the file')
    .option(
      '--severity <1-5>',
      'the severity of defects that have none (default: 3)',
      wholeNumber(1, 5),
    )
    .addOption(jsonOption())
    .action((kind: ImportKind, file: string, options: ImportOptions) =>
      withOrganization(options, async (services, organization) => {
        const { importFile } = await import('../../import/import-file');
        const result = await importFile(services, {
          ...options,
          ...terminalControls(),
          kind,
          file,
          organization,
        });
        printOutcome(kind, options, result);
      }),
    );
}
