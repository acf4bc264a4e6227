import {
  addDays,
  dateInZone,
  dateSchema,
  intervalsSchema,
  startOfDateInZone,
} from '@road-inspect/domain';
import { InvalidArgumentError, type Command } from 'commander';
import { z } from 'zod';
import { intervalsOf } from '../../application/accounts/intervals';
import { addOrganization } from '../../application/accounts/provisioning';
import {
  findOrganization,
  listOrganizations,
  saveOrganization,
  type OrganizationRow,
} from '../../application/administration/organizations';
import { parsedBy, parseName, requireChange } from '../arguments';
import { dataCommand, jsonOption, withServices, type DataOptions } from '../data-command';
import {
  changeIntervals,
  describeIntervals,
  withIntervalOptions,
  type IntervalChanges,
} from '../interval-options';
import { printList, printResult } from '../output';

interface Settings extends DataOptions, IntervalChanges {
  name?: string;
  timeZone?: string;
  accessEnds?: string;
}

type Shown = Record<'id' | 'name' | 'timeZone' | 'accessEnds', string>;

const NEVER = 'never';

function parseTimeZone(timeZone: string): string {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    throw new InvalidArgumentError('Give an IANA time zone, such as Europe/Athens.');
  }
}

function endOfAccess(lastDay: string, timeZone: string): number | null {
  return lastDay === NEVER ? null : startOfDateInZone(addDays(lastDay, 1), timeZone);
}

function show({ id, name, timeZone, accessEndsAt }: OrganizationRow): Shown {
  return {
    id,
    name,
    timeZone,
    accessEnds: accessEndsAt === null ? NEVER : dateInZone(accessEndsAt - 1, timeZone),
  };
}

function print(options: DataOptions, verb: string, organization: OrganizationRow): void {
  const shown = show(organization);
  const intervals = intervalsOf(organization);
  const summary = `${verb} "${shown.name}". Time zone: ${shown.timeZone}. Access ends: ${shown.accessEnds}.`;
  printResult(
    options,
    { ...shown, ...intervals },
    [summary, ...describeIntervals(intervals)].join('\n'),
  );
}

function withSettings(command: Command): Command {
  return withIntervalOptions(command)
    .option(
      '--time-zone <zone>',
      'where days begin and end, such as Europe/Athens; at first UTC',
      parseTimeZone,
    )
    .option(
      '--access-ends <date>',
      'the last day of access, or "never"',
      parsedBy(z.union([dateSchema, z.literal(NEVER)]), 'Give YYYY-MM-DD or "never".'),
    )
    .addOption(jsonOption());
}

export function addOrgCommands(program: Command): void {
  const org = program
    .command('org')
    .description('organizations, their time zone and the end of their access');

  withSettings(dataCommand(org, 'add', 'add an organization'))
    .argument('<name>', 'its name', parseName)
    .action((name: string, options: Settings) =>
      withServices(
        options,
        async (services) => {
          const { timeZone = 'UTC', accessEnds = NEVER } = options;
          const id = await addOrganization(services, {
            name,
            timeZone,
            accessEndsAt: endOfAccess(accessEnds, timeZone),
            intervals: changeIntervals(intervalsSchema.parse({}), options),
          });
          print(options, 'Added', await findOrganization(services, id));
        },
        { mayCreate: true },
      ),
    );

  dataCommand(org, 'list', 'list the organizations')
    .addOption(jsonOption())
    .action((options: DataOptions) =>
      withServices(options, async (services) =>
        printList(options, (await listOrganizations(services)).map(show)),
      ),
    );

  withSettings(dataCommand(org, 'set <org>', 'change an organization'))
    .option('--name <name>', 'a new name', parseName)
    .action((wanted: string, options: Settings) =>
      withServices(options, async (services) => {
        const { name, timeZone, accessEnds, responseDays, inspectionDays, surveyDays } = options;
        requireChange({ name, timeZone, accessEnds, responseDays, inspectionDays, surveyDays });
        const before = await findOrganization(services, wanted);
        const after = {
          ...before,
          name: name ?? before.name,
          timeZone: timeZone ?? before.timeZone,
          intervals: JSON.stringify(changeIntervals(intervalsOf(before), options)),
        };
        if (accessEnds ?? timeZone)
          after.accessEndsAt = endOfAccess(accessEnds ?? show(before).accessEnds, after.timeZone);
        await saveOrganization(services, after);
        print(options, 'Changed', after);
      }),
    );
}
