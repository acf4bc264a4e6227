import { randomUUID } from 'node:crypto';
import type { Role } from '@road-inspect/domain';
import { onTestFinished } from 'vitest';
import {
  addApiKey,
  addOrganization,
  addTeam,
  addUser,
  type NewOrganization,
  type NewUser,
} from '../../src/application/accounts/provisioning';
import { openSession } from '../../src/application/accounts/sessions';
import { insertDefects, type NewDefect } from '../../src/application/defects/defect-writes';
import { openServices, type ServiceOptions } from '../../src/application/services';
import { buildServer, type ServerOptions } from '../../src/http/server';
import { clientOf } from './client';
import { scratchDatabaseUrl, scratchFolder } from './scratch';

export const PASSWORD = 'test-roads-2027';
export const TOWN_CENTRE = { lat: 40.63, lng: 22.95 };

/** A real server on loopback with an empty database of the suite's engine. It stops when the test ends. */
export async function startTestServer(options: ServerOptions & Partial<ServiceOptions> = {}) {
  const dataFolder = options.dataFolder ?? (await scratchFolder());
  const databaseUrl = options.databaseUrl ?? (await scratchDatabaseUrl());
  const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  const services = await openServices({ now: clock.now, ...options, dataFolder, databaseUrl });
  const app = await buildServer(services, { logLevel: 'error', ...options });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  let stopping: Promise<void> | undefined;
  const stop = () => {
    stopping ??= app.close().then(() => services.database.close());
    app.server.closeAllConnections();
    return stopping;
  };
  onTestFinished(stop);

  /** An organization with one team and a signed-in user of each role, as `<role>@<domain>`. */
  async function organization(domain = 'roads.test', details: Partial<NewOrganization> = {}) {
    const id = await addOrganization(services, {
      name: domain,
      timeZone: 'Europe/Athens',
      ...details,
    });
    const teamId = await addTeam(services, id, 'North');

    async function member(role: Role, user: Partial<NewUser> = {}) {
      const email = user.email ?? `${role}@${domain}`;
      const userId = await addUser(services, {
        orgId: id,
        teamId,
        role,
        displayName: `Test ${role}`,
        password: PASSWORD,
        ...user,
        email,
      });
      const grant = await openSession(services, userId);
      return { ...clientOf(url, grant.accessToken), id: userId, email, grant };
    }

    /** Stores defects directly: pending AI potholes at the town centre, unless told otherwise. */
    async function seedDefects(...defects: Partial<NewDefect>[]) {
      const usual = {
        type: 'pothole',
        severity: 3,
        source: 'ai',
        status: 'pending',
        confidence: 0.9,
      } as const;
      const rows = defects.map((defect) => ({
        id: randomUUID(),
        ...usual,
        ...TOWN_CENTRE,
        firstSeenAt: clock.now(),
        ...defect,
      }));
      await services.database.write((transaction) =>
        insertDefects(transaction, id, rows, clock.now()),
      );
      return rows.map((row) => row.id);
    }

    const [inspector, engineer, operations] = await Promise.all([
      member('inspector'),
      member('engineer'),
      member('operations'),
    ]);
    const ingest = clientOf(url, (await addApiKey(services, id, 'tests')).key);
    return { id, teamId, inspector, engineer, operations, ingest, member, seedDefects };
  }

  return {
    url,
    app,
    services,
    clock,
    dataFolder,
    databaseUrl,
    stop,
    organization,
    visitor: clientOf(url),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestOrganization = Awaited<ReturnType<TestServer['organization']>>;
