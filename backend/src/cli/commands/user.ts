import { text } from 'node:stream/consumers';
import {
  emailSchema,
  LIMITS,
  MIN_PASSWORD_LENGTH,
  passwordFault,
  problem,
  ROLES,
  type Role,
} from '@road-inspect/domain';
import { Option, type Command } from 'commander';
import { addTeam, addUser } from '../../application/accounts/provisioning';
import {
  findOrganization,
  listTeams,
  pickByName,
} from '../../application/administration/organizations';
import {
  changeUser,
  countStrandedOrders,
  findUser,
  generatePassword,
  listUsers,
  resetPassword,
  type UserRow,
} from '../../application/administration/users';
import type { Services } from '../../application/services';
import { parsedBy, parseName, requireChange } from '../arguments';
import {
  jsonOption,
  orgCommand,
  withOrganization,
  withServices,
  type OrgOptions,
} from '../data-command';
import { printList, printResult } from '../output';

interface UserOptions extends OrgOptions {
  name?: string;
  email?: string;
  role?: Role;
  team?: string;
  passwordStdin?: boolean;
}

const FIRST_TEAM = 'Main';
const parseEmail = parsedBy(emailSchema.regex(/^[^\s@]+@[^\s@]+$/), 'Give an email address.');
const roleOption = (): Option => new Option('--role <role>', 'what the user may do').choices(ROLES);
const stdinOption = (): Option =>
  new Option(
    '--password-stdin',
    'read the password from standard input, in place of generating one',
  );

async function newPassword({ passwordStdin }: UserOptions): Promise<string> {
  if (!passwordStdin) return generatePassword();
  const password = (await text(process.stdin)).replace(/\r?\n$/, '');
  if (passwordFault(password) === null && password.length <= LIMITS.passwordLength) return password;
  throw problem(
    'invalid_input',
    `A password needs ${MIN_PASSWORD_LENGTH} to ${LIMITS.passwordLength} characters, with a letter and a digit.`,
  );
}

function printWithPassword(
  options: UserOptions,
  user: { id: string; email: string },
  message: string,
  password: string,
): void {
  const result = { id: user.id, email: user.email };
  if (options.passwordStdin) printResult(options, result, message);
  else
    printResult(options, { ...result, password }, message, `Password, shown only now: ${password}`);
}

async function teamIdFor(
  services: Services,
  orgId: string,
  wanted: string | undefined,
): Promise<string> {
  const teams = await listTeams(services, orgId);
  if (teams.length === 0 && wanted === undefined) return addTeam(services, orgId, FIRST_TEAM);
  return pickByName(teams, wanted, 'team').id;
}

/** An email is unique across organizations, so `--org` is only a safeguard here. */
function withUser(
  email: string,
  options: OrgOptions,
  work: (services: Services, user: UserRow) => Promise<void>,
): Promise<void> {
  return withServices(options, async (services) => {
    const user = await findUser(services, email);
    if (
      options.org !== undefined &&
      (await findOrganization(services, options.org)).id !== user.orgId
    )
      throw problem('not_found', `${user.email} is not in "${options.org}"`);
    await work(services, user);
  });
}

function add(email: string, options: UserOptions & { role: Role }): Promise<void> {
  return withOrganization(options, async (services, organization) => {
    const { role, name = email } = options;
    const password = await newPassword(options);
    const teamId = await teamIdFor(services, organization.id, options.team);
    const id = await addUser(services, {
      orgId: organization.id,
      teamId,
      displayName: name,
      email,
      role,
      password,
    });
    printWithPassword(
      options,
      { id, email },
      `Added ${email} to "${organization.name}" as ${role}.`,
      password,
    );
  });
}

async function warnOfStrandedOrders(services: Services, user: UserRow): Promise<void> {
  const count = await countStrandedOrders(services, user.id);
  if (count === 0) return;
  const orders = count === 1 ? '1 open work order now needs' : `${count} open work orders now need`;
  console.log(
    `${orders} an assignee. An engineer or operations can reassign in one step, from Today.`,
  );
}

function set(current: string, options: UserOptions): Promise<void> {
  return withUser(current, options, async (services, user) => {
    const { name: displayName, email, role, team } = options;
    const teamId = team === undefined ? undefined : await teamIdFor(services, user.orgId, team);
    const changes = { displayName, email, role, teamId };
    requireChange(changes);
    await changeUser(services, user, changes);
    console.log(`Changed ${email ?? user.email}.`);
    if (teamId) await warnOfStrandedOrders(services, user);
  });
}

function reset(email: string, options: UserOptions): Promise<void> {
  return withUser(email, options, async (services, user) => {
    const password = await newPassword(options);
    await resetPassword(services, user, password);
    printWithPassword(
      options,
      user,
      `${user.email} has a new password and is signed out everywhere.`,
      password,
    );
  });
}

function setSuspended(suspended: boolean): (email: string, options: OrgOptions) => Promise<void> {
  return (email, options) =>
    withUser(email, options, async (services, user) => {
      await changeUser(services, user, { suspended: suspended ? 1 : 0 });
      console.log(`${user.email} ${suspended ? 'is suspended' : 'can sign in again'}.`);
      await warnOfStrandedOrders(services, user);
    });
}

export function addUserCommands(program: Command): void {
  const user = program.command('user').description('users, their roles and passwords');

  orgCommand(user, 'add', 'add a user, and print a generated password')
    .argument('<email>', 'what the user signs in with', parseEmail)
    .addOption(roleOption().makeOptionMandatory())
    .option('--name <name>', 'the name that colleagues see', parseName)
    .option('--team <team>', 'the team; needed once there are several')
    .addOption(stdinOption())
    .addOption(jsonOption())
    .action(add);

  orgCommand(user, 'list', 'list the users')
    .addOption(jsonOption())
    .action((options: OrgOptions) =>
      withOrganization(options, async (services, { id }) =>
        printList(options, await listUsers(services, id)),
      ),
    );

  orgCommand(user, 'set <email>', "change a user's role, team, name or email")
    .addOption(roleOption())
    .option('--team <team>', 'another team')
    .option('--name <name>', 'a new name', parseName)
    .option('--email <email>', 'a new email', parseEmail)
    .action(set);

  orgCommand(user, 'suspend <email>', 'shut a user out, at once').action(setSuspended(true));
  orgCommand(user, 'resume <email>', 'lift a suspension').action(setSuspended(false));
  orgCommand(user, 'reset-password <email>', 'give a user a new password, and sign them out')
    .addOption(stdinOption())
    .addOption(jsonOption())
    .action(reset);
}
