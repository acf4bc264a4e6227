import type { Command } from 'commander';
import { undoLastImport } from '../../import/undo-last-import';
import { jsonOption, orgCommand, withOrganization, type OrgOptions } from '../data-command';
import { counted, oneLine, printResult } from '../output';

export function addImportUndo(group: Command): void {
  orgCommand(group, 'undo', 'take back the last import, except records worked on since')
    .option('--dry-run', 'say what would happen, and write nothing')
    .addOption(jsonOption())
    .action((options: OrgOptions & { dryRun?: boolean }) =>
      withOrganization(options, async (services, { id }) => {
        const result = await undoLastImport(services, id, options);
        const { kind, file, importedAt, removed, restored, kept } = result;
        if (!options.json)
          for (const { label } of kept)
            console.log(oneLine(`${label} has been worked on since, and stays as it is.`));
        printResult(
          options,
          result,
          `${options.dryRun ? 'Dry run: would undo' : 'Undid'} the import of ${file} at ${importedAt}: ${counted(removed, kind.slice(0, -1))} removed, ${restored.toLocaleString('en')} restored, ${kept.length.toLocaleString('en')} kept.`,
        );
      }),
    );
}
