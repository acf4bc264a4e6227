import { InvalidArgumentError, Option, type Command } from 'commander';
import { COLUMN_NAMES, type Field } from '../import/column-names';
import type { ReadOptions } from '../import/options';
import { orgCommand } from './data-command';
import { oneLine } from './output';

const FIELDS = Object.keys(COLUMN_NAMES) as Field[];
const OTHER_SPELLINGS: Record<string, Field> = {
  latitude: 'lat',
  lon: 'lng',
  longitude: 'lng',
  geometry: 'position',
  date: 'reported',
};

function parseMapping(text: string, earlier: ReadOptions['map']): ReadOptions['map'] {
  const [, name = '', column = ''] = /^(\w+)=(.*)$/s.exec(text) ?? [];
  const field = FIELDS.find((known) => known === name || known === OTHER_SPELLINGS[name]);
  if (!field)
    throw new InvalidArgumentError(`Give FIELD=COLUMN, with one of ${FIELDS.join(', ')}.`);
  return { ...earlier, [field]: column };
}

/** An import with the flags that say how to read its file. */
export function fileCommand(
  group: Command,
  name: string,
  description: string,
  formats: string,
): Command {
  return orgCommand(group, name, description)
    .argument('<file>', formats)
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
}

export function dateOrderOption(): Option {
  return new Option('--date-order <order>', 'how to read dates such as 03/04/2026').choices([
    'dmy',
    'mdy',
  ]);
}

export function printReading(columns: Map<Field, string>, notices: string[]): void {
  const used = [...columns].map(([field, column]) => `${field}=${column}`).join(', ');
  for (const line of [`Columns used: ${used || 'none'}`, ...notices]) console.error(oneLine(line));
}
