import { toTimestamp } from '@road-inspect/domain';
import type { Command } from 'commander';
import { addApiKey } from '../../application/accounts/provisioning';
import { listApiKeys, revokeApiKey } from '../../application/administration/api-keys';
import { pickByName } from '../../application/administration/organizations';
import { parseName } from '../arguments';
import { jsonOption, orgCommand, withOrganization, type OrgOptions } from '../data-command';
import { printList, printResult } from '../output';

export function addKeyCommands(program: Command): void {
  const keys = program
    .command('key')
    .description('API keys, with which cameras and trackers send data');

  orgCommand(keys, 'add', 'make a key, and print it once')
    .argument('<name>', 'what the key is for', parseName)
    .addOption(jsonOption())
    .action((name: string, options: OrgOptions) =>
      withOrganization(options, async (services, organization) => {
        const { id, key } = await addApiKey(services, organization.id, name);
        printResult(
          options,
          { id, name, key },
          `Added the key "${name}" to "${organization.name}".`,
          `Key, shown only now: ${key}`,
        );
      }),
    );

  orgCommand(keys, 'list', 'list the keys, without their secrets')
    .addOption(jsonOption())
    .action((options: OrgOptions) =>
      withOrganization(options, async (services, { id }) => {
        const listed = (await listApiKeys(services, id)).map((key) => ({
          ...key,
          createdAt: toTimestamp(key.createdAt),
          revokedAt: toTimestamp(key.revokedAt),
        }));
        printList(options, listed);
      }),
    );

  orgCommand(keys, 'revoke <key>', 'revoke a key, given its name or id').action(
    (wanted: string, options: OrgOptions) =>
      withOrganization(options, async (services, organization) => {
        const active = (await listApiKeys(services, organization.id)).filter(
          ({ revokedAt }) => revokedAt === null,
        );
        const { id, name } = pickByName(active, wanted, 'active key');
        await revokeApiKey(services, id);
        console.log(`Revoked the key "${name}".`);
      }),
  );
}
