import type { Command } from 'commander';
import type { TrackRequest } from '../../import/import-track';
import { jsonOption, withOrganization, type OrgOptions } from '../data-command';
import { dateOrderOption, fileCommand, printReading } from '../import-options';
import { counted, printResult } from '../output';

type TrackOptions = OrgOptions & Omit<TrackRequest, 'file' | 'organization'>;

export function addImportTrack(group: Command): void {
  fileCommand(
    group,
    'track',
    "match a survey vehicle's track to the roads",
    'GPX, or CSV with positions and times',
  )
    .requiredOption('--vehicle <name>', 'the camera vehicle that drove it')
    .addOption(dateOrderOption())
    .addOption(jsonOption())
    .action((file: string, options: TrackOptions) =>
      withOrganization(options, async (services, organization) => {
        const { importTrack } = await import('../../import/import-track');
        const result = await importTrack(services, {
          ...options,
          file,
          organization,
          onRead: printReading,
        });
        const { fixes, isNew, roads, lengthM, skipped } = result;
        const verb = options.dryRun
          ? 'Dry run: would match'
          : isNew
            ? 'Matched'
            : 'Already matched';
        printResult(
          options,
          result,
          ...skipped.map(({ row, reason }) => `Row ${row} ${reason}.`),
          `${verb} ${counted(fixes, 'position')} to ${(lengthM / 1000).toFixed(1)} km of ${counted(roads, 'road')}; ${skipped.length} skipped.`,
        );
      }),
    );
}
