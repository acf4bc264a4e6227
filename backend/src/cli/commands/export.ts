import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { Argument, Option, type Command } from 'commander';
import type { DATASETS } from '../../export/datasets';
import { FORMATS } from '../../export/formats';
import { orgCommand, withOrganization, type OrgOptions } from '../data-command';

interface ExportOptions extends OrgOptions {
  format?: keyof typeof FORMATS;
  out?: string;
}

const KINDS: (keyof typeof DATASETS)[] = ['defects', 'work-orders', 'inspections', 'roads'];

/** An export that fails leaves an earlier file of the same name as it was. Only its owner may read it. */
async function writeWholeFile(text: AsyncIterable<string>, file: string): Promise<void> {
  const unfinished = `${file}.${process.pid}.part`;
  try {
    await pipeline(text, createWriteStream(unfinished, { mode: 0o600 }));
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}

export function addExportCommand(program: Command): void {
  orgCommand(program, 'export', 'export defects, work orders, inspections or roads')
    .addArgument(new Argument('<kind>', 'what to export').choices(KINDS))
    .addOption(
      new Option('--format <format>', 'geojson, unless --out ends in .csv').choices(
        Object.keys(FORMATS),
      ),
    )
    .option('--out <file>', 'write here in place of standard output')
    .action((kind: keyof typeof DATASETS, { out, format, ...options }: ExportOptions) =>
      withOrganization(options, async (services, organization) => {
        const { columns, pages } = (await import('../../export/datasets')).DATASETS[kind];
        const write = FORMATS[format ?? (/\.csv$/i.test(out ?? '') ? 'csv' : 'geojson')];
        const text = write(columns, pages(services, organization.id));
        await (out ? writeWholeFile(text, out) : pipeline(text, process.stdout, { end: false }));
      }),
    );
}
