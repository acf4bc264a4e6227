import { foldForSearch, problem } from '@road-inspect/domain';
import type { AccountTables } from '../../adapters/database/tables/accounts';
import type { Services } from '../services';

export type OrganizationRow = AccountTables['organizations'];
export type TeamRow = AccountTables['teams'];

/** The item with this id or name, in any case. With no name given, the only item there is. */
export function pickByName<Item extends { id: string; name: string }>(
  items: Item[],
  wanted: string | undefined,
  what: string,
): Item {
  const exact = items.filter(
    ({ id, name }) => wanted === undefined || wanted === id || wanted === name,
  );
  const [found, rival] =
    exact.length > 0
      ? exact
      : items.filter(({ name }) => foldForSearch(name) === foldForSearch(wanted ?? ''));
  if (found && !rival) return found;
  const names = items
    .slice(0, 10)
    .map(({ name }) => `"${name}"`)
    .join(', ');
  const choices =
    items.length === 0
      ? 'There is none yet.'
      : `Choose from ${names}${items.length > 10 ? ' and others' : ''}.`;
  if (wanted === undefined) throw problem('invalid_input', `Name the ${what}. ${choices}`);
  throw problem(
    'not_found',
    rival
      ? `More than one ${what} is named "${wanted}". Give its id.`
      : `No ${what} is named "${wanted}". ${choices}`,
  );
}

export function listOrganizations({ database }: Services): Promise<OrganizationRow[]> {
  return database.read.selectFrom('organizations').selectAll().orderBy('name').execute();
}

export async function findOrganization(
  services: Services,
  name: string | undefined,
): Promise<OrganizationRow> {
  return pickByName(await listOrganizations(services), name, 'organization');
}

function refuseTakenName(
  others: { id: string; name: string }[],
  { id, name }: { id: string; name: string },
): void {
  if (others.some((other) => other.name === name && other.id !== id))
    throw problem('id_conflict', `The name "${name}" is taken`);
}

export async function saveOrganization(
  services: Services,
  organization: OrganizationRow,
): Promise<void> {
  const { id, name, timeZone, accessEndsAt, intervals } = organization;
  refuseTakenName(await listOrganizations(services), organization);
  await services.database.write(async ({ db, announce }) => {
    await db
      .updateTable('organizations')
      .set({ name, timeZone, accessEndsAt, intervals })
      .where('id', '=', id)
      .execute();
    announce({ kind: 'accounts', orgId: id });
  });
}

export function listTeams({ database }: Services, orgId: string): Promise<TeamRow[]> {
  return database.read
    .selectFrom('teams')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('name')
    .execute();
}

export async function saveTeam(services: Services, team: TeamRow): Promise<void> {
  refuseTakenName(await listTeams(services, team.orgId), team);
  await services.database.write(async ({ db, announce }) => {
    await db.updateTable('teams').set({ name: team.name }).where('id', '=', team.id).execute();
    announce({ kind: 'accounts', orgId: team.orgId });
  });
}
