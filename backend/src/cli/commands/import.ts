import { InvalidArgumentError, Option, type Command } from 'commander';
import type { ImportKind } from '../../adapters/database/tables/imports';
import type { ImportRequest, ImportResult } from '../../import/import-file';
import { READ_FORMATS, REPORT_STATES, type ReadOptions } from '../../import/options';
import type { Unmentioned } from '../../import/plans/plan';
import { wholeNumber } from '../arguments';
import { jsonOption, withOrganization, type OrgOptions } from '../data-command';
import { dateOrderOption, fileCommand, printReading } from '../import-options';
import { counted, oneLine, printResult } from '../output';
import { addImportTrack } from './import-track';
import { addImportUndo } from './import-undo';

interface ImportOptions extends OrgOptions, ReadOptions {
  dryRun?: boolean;
  replace?: boolean;
}

const KINDS: Record<ImportKind, string> = {
  roads: 'import the road network, or a newer file of it',
  assets: 'import signs, lamps and other assets',
  defects: 'import past defects',
};
const NAMES_SHOWN = 20;
const ROWS_WORTH_PROGRESS = 20_000;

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
      printReading(columns, notices);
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
    dateOrderOption(),
  ];
}

function addFileImport(group: Command, kind: ImportKind): void {
  const noun = kind.slice(0, -1);
  const command = fileCommand(group, kind, KINDS[kind], READ_FORMATS);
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
    .description('import roads, assets, past defects or a track, or undo an import');
  for (const kind of Object.keys(KINDS) as ImportKind[]) addFileImport(group, kind);
  addImportTrack(group);
  addImportUndo(group);
}
