import type { Command } from 'commander';
import { listTeams, pickByName } from '../../application/administration/organizations';
import { loadDevices, loadVehicles } from '../../application/fleet/fleet-records';
import {
  addDevice,
  addVehicle,
  removeDevice,
  removeVehicle,
  updateDevice,
  updateVehicle,
  type VehicleDetails,
} from '../../application/fleet/provisioning';
import type { Services } from '../../application/services';
import { requireChange } from '../arguments';
import { jsonOption, orgCommand, withOrganization, type OrgOptions } from '../data-command';
import { printList, printResult } from '../output';

/** A `--no-…` flag gives false, which clears the value. */
interface FleetOptions extends OrgOptions {
  name?: string;
  plate?: string;
  device?: string | false;
  team?: string | false;
  streamUrl?: string | false;
}

/** What vehicles and devices differ in; their four commands are otherwise alike. */
interface FleetKind<Details> {
  noun: string;
  description: string;
  addOptions(command: Command): Command;
  detailsOf(services: Services, orgId: string, options: FleetOptions): Promise<Details>;
  list(services: Services, orgId: string): Promise<{ id: string; name: string }[]>;
  add(services: Services, orgId: string, details: Details & { name: string }): Promise<string>;
  update(
    services: Services,
    orgId: string,
    id: string,
    changes: Details & { name?: string },
  ): Promise<unknown>;
  remove(services: Services, orgId: string, id: string): Promise<void>;
}

/** The id of what a flag names. Null clears the value, and undefined leaves it. */
function idNamedBy(
  flag: string | false | undefined,
  items: { id: string; name: string }[],
  noun: string,
): string | null | undefined {
  if (flag === undefined) return undefined;
  return flag === false ? null : pickByName(items, flag, noun).id;
}

const VEHICLES: FleetKind<Omit<VehicleDetails, 'name'>> = {
  noun: 'vehicle',
  description: 'vehicles, which report their positions',
  addOptions: (command) =>
    command
      .option('--plate <plate>', 'the number plate')
      .option('--device <device>', 'the device on board')
      .option('--no-device', 'no device on board')
      .option('--team <team>', 'the team that drives it')
      .option('--no-team', 'no team'),
  detailsOf: async (services, orgId, { plate, device, team }) => ({
    plate,
    deviceId: idNamedBy(device, await loadDevices(services, orgId), 'device'),
    teamId: idNamedBy(team, await listTeams(services, orgId), 'team'),
  }),
  list: async (services, orgId) =>
    (await loadVehicles(services, orgId)).map(
      ({ id, name, plate, deviceId, teamName, lastPing }) => ({
        id,
        name,
        plate,
        team: teamName,
        deviceId,
        lastPingAt: lastPing?.recordedAt ?? null,
      }),
    ),
  add: addVehicle,
  update: updateVehicle,
  remove: removeVehicle,
};

const DEVICES: FleetKind<{ streamUrl?: string | null }> = {
  noun: 'device',
  description: 'cameras and other devices, which send heartbeats',
  addOptions: (command) =>
    command
      .option('--stream-url <url>', "the camera's HLS playlist")
      .option('--no-stream-url', 'no camera'),
  detailsOf: async (_services, _orgId, { streamUrl }) => ({
    streamUrl: streamUrl === false ? null : streamUrl,
  }),
  list: async (services, orgId) =>
    (await loadDevices(services, orgId)).map(
      ({ id, name, vehicleName, lastHeartbeatAt, streamUrl }) => ({
        id,
        name,
        vehicle: vehicleName,
        lastHeartbeatAt,
        streamUrl,
      }),
    ),
  add: addDevice,
  update: updateDevice,
  remove: removeDevice,
};

function addCommandsFor<Details extends object>(program: Command, kind: FleetKind<Details>): void {
  const { noun } = kind;
  const parent = program.command(noun).description(kind.description);

  kind
    .addOptions(
      orgCommand(parent, 'add <name>', `add a ${noun}, and print the id that ingest needs`),
    )
    .addOption(jsonOption())
    .action((name: string, options: FleetOptions) =>
      withOrganization(options, async (services, { id: orgId }) => {
        const id = await kind.add(services, orgId, {
          ...(await kind.detailsOf(services, orgId, options)),
          name,
        });
        printResult(options, { id, name }, `Added the ${noun} "${name}" with the id ${id}`);
      }),
    );

  orgCommand(parent, 'list', `list the ${noun}s`)
    .addOption(jsonOption())
    .action((options: OrgOptions) =>
      withOrganization(options, async (services, { id }) =>
        printList(options, await kind.list(services, id)),
      ),
    );

  kind
    .addOptions(orgCommand(parent, `set <${noun}>`, `change a ${noun}`))
    .option('--name <name>', 'a new name')
    .action((wanted: string, options: FleetOptions) =>
      withOrganization(options, async (services, { id: orgId }) => {
        const { id, name } = pickByName(await kind.list(services, orgId), wanted, noun);
        const changes = { ...(await kind.detailsOf(services, orgId, options)), name: options.name };
        requireChange(changes);
        await kind.update(services, orgId, id, changes);
        console.log(`Changed the ${noun} "${options.name ?? name}".`);
      }),
    );

  orgCommand(parent, `remove <${noun}>`, `remove a ${noun} and what it has reported`).action(
    (wanted: string, options: OrgOptions) =>
      withOrganization(options, async (services, { id: orgId }) => {
        const { id, name } = pickByName(await kind.list(services, orgId), wanted, noun);
        await kind.remove(services, orgId, id);
        console.log(`Removed the ${noun} "${name}".`);
      }),
  );
}

export function addFleetCommands(program: Command): void {
  addCommandsFor(program, VEHICLES);
  addCommandsFor(program, DEVICES);
}
