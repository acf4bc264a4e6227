import type { Command } from 'commander';
import { addTeam } from '../../application/accounts/provisioning';
import { listTeams, pickByName, saveTeam } from '../../application/administration/organizations';
import { parseName } from '../arguments';
import { jsonOption, orgCommand, withOrganization, type OrgOptions } from '../data-command';
import { printList, printResult } from '../output';

export function addTeamCommands(program: Command): void {
  const team = program.command('team').description('teams, which share their work orders');

  orgCommand(team, 'add', 'add a team')
    .argument('<name>', 'its name', parseName)
    .addOption(jsonOption())
    .action((name: string, options: OrgOptions) =>
      withOrganization(options, async (services, organization) => {
        const id = await addTeam(services, organization.id, name);
        printResult(options, { id, name }, `Added the team "${name}" to "${organization.name}".`);
      }),
    );

  orgCommand(team, 'list', 'list the teams')
    .addOption(jsonOption())
    .action((options: OrgOptions) =>
      withOrganization(options, async (services, organization) => {
        const teams = await listTeams(services, organization.id);
        printList(
          options,
          teams.map(({ id, name }) => ({ id, name })),
        );
      }),
    );

  orgCommand(team, 'set <team>', 'rename a team')
    .requiredOption('--name <name>', 'the new name', parseName)
    .action((wanted: string, { name, ...options }: OrgOptions & { name: string }) =>
      withOrganization(options, async (services, organization) => {
        const found = pickByName(await listTeams(services, organization.id), wanted, 'team');
        await saveTeam(services, { ...found, name });
        console.log(`Renamed the team to "${name}".`);
      }),
    );
}
