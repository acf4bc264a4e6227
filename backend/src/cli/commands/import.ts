import { InvalidArgumentError, Option, type Command } from 'commander';
import type { ImportKind } from '../../adapters/database/tables/imports';
import { COLUMN_NAMES, type Field } from '../../import/column-names';
import type { ImportRequest, ImportResult } from '../../import/import-file';
import { READ_FORMATS, REPORT_STATES, type ReadOptions } from '../../import/options';
import { wholeNumber } from '../arguments';
import { jsonOption, orgCommand, withOrganization, type OrgOptions } from '../data-command';
import { counted, oneLine, printResult } from '../output';
import { addImportUndo } from './import-undo';
import type { Unmentioned } from '../../import/plans/plan';

interface ImportOptions extends OrgOptions, ReadOptions {
  dryRun?: boolean;
  replace?: boolean;
}

const KINDS: Record<ImportKind, string> = {
  roads: 'import the road network, or a newer file of it',
  assets: 'import signs, lamps and other assets',
  defects: 'import past defects',
};
const FIELDS = Object.keys(COLUMN_NAMES) as Field[];
const OTHER_SPELLINGS: Record<string, Field> = {
  latitude: 'lat',
  lon: 'lng',
  longitude: 'lng',
  geometry: 'position',
  date: 'reported',
};
const NAMES_SHOWN = 20;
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

function listed(records: Unmentioned[]): string {
  const more = records.length - NAMES_SHOWN;
  const names = records.slice(0, NAMES_SHOWN).map(({ label }) => label);
  return names.join(', ') + (more > 0 ? ` and ${more.toLocaleString('en')} more` : '');
}

function printRetiring(noun: string, { dryRun }: ImportOptions, records: Unmentioned[]): void {
  for (const [isEdited, verb, reason] of [
    [false, dryRun ? 'Would retire' : 'Retiring', ''],
    [true, 'Keeping', ', as edited in the app'],
  ] as const) {
    const some = records.filter((record) => record.isEdited === isEdited);
    if (some.length > 0)
      console.error(
        oneLine(
          `${verb} ${counted(some.length, noun)} that the file no longer has${reason}: ${listed(some)}.`,
        ),
      );
  }
}

function printOutcome(noun: string, options: ImportOptions, result: ImportResult): void {
  const { imported, updated, unchanged, skipped, notMentioned, retired } = result;
  const counts = Object.entries({ updated, unchanged, skipped: skipped.length, retired })
    .flatMap(([name, count]) =>
      count === undefined ? [] : `${count.toLocaleString('en')} ${name}`,
    )
    .join(', ');
  const lines = [
    ...skipped.map(({ row, reason }) => `Row ${row} ${reason}.`),
    ...(notMentioned && !options.replace
      ? [
          `The file does not mention ${counted(notMentioned, `earlier ${noun}`)}, which --replace would retire.`,
        ]
      : []),
  ];
  if (!options.json) for (const line of lines) console.log(oneLine(line));
  const verb = options.dryRun ? 'Dry run: would import' : 'Imported';
  printResult(options, result, `${verb} ${counted(imported, noun)}; ${counts}.`);
}

function optionsFor(kind: ImportKind): Option[] {
  const replace = new Option('--replace', `retire the ${kind} that the file no longer has`);
  const type = new Option('--type <type>', `the type of every ${kind.slice(0, -1)} in the file`);
  if (kind !== 'defects') return kind === 'roads' ? [replace] : [replace, type];
  return [
    type,
    new Option('--severity <1-5>', 'the severity of defects that have none (default: 3)').argParser(
      wholeNumber(1, 5),
    ),
    new Option(
      '--status <word=state>',
      `what one of the file's statuses means; repeatable. States: ${REPORT_STATES.join(', ')}`,
    ).argParser(parseStatus),
    new Option('--date-order <order>', 'how to read dates such as 03/04/2026').choices([
      'dmy',
      'mdy',
    ]),
  ];
}

function addFileImport(group: Command, kind: ImportKind): void {
  const noun = kind.slice(0, -1);
  const command = orgCommand(group, kind, KINDS[kind])
    .argument('<file>', READ_FORMATS)
    .option('--dry-run', 'say what would happen, and write nothing')
    .option(
      '--map <field=column>',
      `take a field from this column, or from none if it is left empty; repeatable. Fields: ${FIELDS.join(', ')}`,
      parseMapping,
    )
    .option('--layer <name>', 'the sheet, layer or KML folder to read, in a file of several')
    .option('--crs <crs>', 'the coordinate system, such as EPSG:2100, or a PROJ definition')
    .option('--swap', 'exchange latitude and longitude')
    .option('--no-swap', 'take latitude and longitude as they are, even if they look swapped')
    .option('--encoding <name>', 'the encoding of a file that is not UTF-8, such as windows-1253');
  for (const option of [...optionsFor(kind), jsonOption()]) command.addOption(option);
  command.action((file: string, options: ImportOptions) =>
    withOrganization(options, async (services, organization) => {
      const { importFile } = await import('../../import/import-file');
      const result = await importFile(services, {
        ...options,
        ...terminalControls(),
        onUnmentioned: (records) => printRetiring(noun, options, options.replace ? records : []),
        kind,
        file,
        organization,
      });
      printOutcome(noun, options, result);
    }),
  );
}

export function addImportCommand(program: Command): void {
  const group = program
    .command('import')
    .description('import roads, assets or past defects, or undo an import');
  for (const kind of Object.keys(KINDS) as ImportKind[]) addFileImport(group, kind);
  addImportUndo(group);
}
