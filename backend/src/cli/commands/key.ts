import { toTimestamp } from '@road-inspect/domain';
import type { Command } from 'commander';
import { addApiKey } from '../../application/accounts/provisioning';
import { listApiKeys, revokeApiKey } from '../../application/administration/api-keys';
import { pickByName } from '../../application/administration/organizations';
import { loadVehicles } from '../../application/fleet/fleet-records';
import { parseName } from '../arguments';
import { jsonOption, orgCommand, withOrganization, type OrgOptions } from '../data-command';
import { printList, printResult } from '../output';

export function addKeyCommands(program: Command): void {
  const keys = program
    .command('key')
    .description('API keys, with which cameras and trackers send data');

  orgCommand(keys, 'add', 'make a key, and print it once')
    .argument('<name>', 'what the key is for', parseName)
    .option(
      '--vehicle <name>',
      'make a key that can only move this vehicle, as a tracker app needs',
    )
    .addOption(jsonOption())
    .action((name: string, options: OrgOptions & { vehicle?: string }) =>
      withOrganization(options, async (services, organization) => {
        const vehicle =
          options.vehicle === undefined
            ? undefined
            : pickByName(await loadVehicles(services, organization.id), options.vehicle, 'vehicle');
        const { id, key } = await addApiKey(services, organization.id, name, vehicle?.id);
        printResult(
          options,
          { id, name, vehicleId: vehicle?.id ?? null, key },
          `Added the key "${name}" to "${organization.name}"${vehicle ? `, for "${vehicle.name}" alone` : ''}.`,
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
