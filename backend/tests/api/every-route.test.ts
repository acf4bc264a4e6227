import { LIMITS, may, ROLES, type Endpoint } from '@road-inspect/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { fieldsOf, furnishedOrganization, MARK, ROUTES, send } from '../support/every-route';
import { testJpeg } from '../support/photos';
import { startTestServer, type TestServer } from '../support/test-server';

const PROTECTED_ROUTES = ROUTES.filter(([, { access }]) => access !== 'public');

test('every route serves the roles that its action allows, and no one else', async () => {
  const server = await startTestServer();
  const { org, requestFor } = await furnishedOrganization(server);
  const callers = {
    ...Object.fromEntries(ROLES.map((role) => [role, org[role].token])),
    key: org.ingest.token,
    'signed out': undefined,
  };

  function expected({ access }: Endpoint, caller: string) {
    if (access === 'api_key' || access === 'public') return caller === 'key' ? 'served' : 401;
    if (caller === 'key' || caller === 'signed out') return 401;
    return may(caller, access) ? 'served' : 403;
  }

  for (const [name, endpoint] of PROTECTED_ROUTES) {
    for (const [caller, token] of Object.entries(callers)) {
      const { status, text } = await send(server, endpoint, token, requestFor(endpoint));
      // A conflict means that the caller got as far as the record, which an earlier caller has changed.
      expect
        .soft(status === 200 || status === 409 ? 'served' : status, `${name} as ${caller}: ${text}`)
        .toBe(expected(endpoint, caller));
    }
  }
});

async function rowsOf({ services: { database } }: TestServer, orgId: string) {
  const tables = await database.read.introspection.getTables();
  // Reports are left out, since theirs is being made in the background.
  const scoped = tables.filter(
    ({ name, columns }) => name !== 'reports' && columns.some((column) => column.name === 'org_id'),
  );
  const selects = scoped.map(({ name }) =>
    sql`select * from ${sql.table(name)} where org_id = ${orgId}`.execute(database.read),
  );
  return (await Promise.all(selects))
    .flatMap(({ rows }) => rows.map((row) => JSON.stringify(row)))
    .sort();
}

test("no route shows or changes another organization's records, even when given their ids", async () => {
  const server = await startTestServer();
  const { org, requestFor, references, ids } = await furnishedOrganization(server);
  const stranger = await server.organization('other.test');
  const photoKey = await stranger.inspector.upload(await testJpeg());
  const ownPhotos = { photoKey, photoKeys: [photoKey] };
  const before = await rowsOf(server, org.id);

  for (const [name, endpoint] of PROTECTED_ROUTES) {
    const { access, path } = endpoint;
    const tokens =
      access === 'api_key'
        ? [stranger.ingest.token]
        : ROLES.filter((role) => access !== 'public' && may(role, access)).map(
            (role) => stranger[role].token,
          );
    for (const token of tokens) {
      for (const request of [
        requestFor(endpoint, ownPhotos),
        requestFor(endpoint, { ...ownPhotos, ...references }),
      ]) {
        const { status, text } = await send(server, endpoint, token, request);
        const leaks = [MARK, org.id, ...ids].filter(
          (secret) => text.includes(secret) && !Object.values(request).includes(secret),
        );
        expect.soft(leaks, name).toEqual([]);
        if (/:\w*id\b/i.test(path)) expect.soft(status, name).toBe(404);
        else if (
          endpoint.method === 'POST' &&
          Object.keys(request).some((field) => field in references)
        ) {
          expect
            .soft(status >= 400 || /refused|not_found/.test(text), `${name}: ${text}`)
            .toBe(true);
        }
      }
    }
  }
  expect(await rowsOf(server, org.id)).toEqual(before);
});

const AWKWARD_VALUES = [
  ...[
    null,
    '',
    ' ',
    '\0',
    '%',
    "'; --",
    '\\',
    'x'.repeat(6000),
    '../../etc',
    'NaN',
    '__proto__',
    [],
    [[]],
    ['\0'],
    {},
    true,
  ],
  ...[
    0,
    -1,
    0.5,
    1e-320,
    90,
    -90,
    180,
    -180,
    26,
    2 ** 31,
    2 ** 53,
    1e308,
    -1e308,
    [-180, -90, 180, 90],
    [1, 1, 0, 0],
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '00000000-0000-0000-0000-000000000000',
  ],
  ...[[], [1e308, 'x'], ['\0', '\0'], [0.5, '00000000-0000-0000-0000-000000000000'], 1e308].map(
    (cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url'),
  ),
];

test('no route answers bad input with a 500', async () => {
  const server = await startTestServer();
  const { org, requestFor } = await furnishedOrganization(server);

  for (const [name, endpoint] of ROUTES) {
    const { access } = endpoint;
    const { token } =
      access === 'api_key'
        ? org.ingest
        : access === 'monitor_fleet'
          ? org.operations
          : org.engineer;
    const fields = fieldsOf(endpoint).all;
    if (fields.length === 0) continue;
    const value = fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom<unknown>(...AWKWARD_VALUES) },
      fc.jsonValue({ maxDepth: 2 }),
    );
    const property = fc.asyncProperty(
      fc.dictionary(fc.constantFrom(...fields), value, { minKeys: 1, maxKeys: 2 }),
      async (changes) => {
        const { status, text } = await send(server, endpoint, token, requestFor(endpoint, changes));
        expect(status, `${name}: ${text}`).toBeLessThan(500);
        if (status >= 400)
          expect(JSON.parse(text)).toMatchObject({
            code: expect.any(String),
            message: expect.any(String),
          });
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 8 * fields.length });

    if (!endpoint.body) continue;
    for (const body of ['{', '[]', '"text"', '{"__proto__":{"a":1}}', '{"items":[null,1,[]]}']) {
      expect
        .soft(
          (await send(server, endpoint, token, requestFor(endpoint), body)).status,
          `${name}: ${body}`,
        )
        .toBeLessThan(500);
    }
  }
});

test('every route refuses a body, a batch, a page or a text past its limit', async () => {
  const server = await startTestServer();
  const { org, requestFor } = await furnishedOrganization(server);
  const note = 'x'.repeat(LIMITS.noteLength + 1);
  const tooMuch = {
    limit: LIMITS.pageRows + 1,
    title: 'x'.repeat(LIMITS.titleLength + 1),
    note,
    notes: note,
    description: note,
    reason: note,
  };

  for (const [name, endpoint] of PROTECTED_ROUTES) {
    const isIngest = endpoint.access === 'api_key';
    const { token } = isIngest ? org.ingest : org.engineer;
    for (const [field, value] of Object.entries(tooMuch).filter(([limited]) =>
      fieldsOf(endpoint).all.includes(limited),
    )) {
      const { status, text } = await send(
        server,
        endpoint,
        token,
        requestFor(endpoint, { [field]: value }),
      );
      expect.soft([status, text.includes(field)], `${name}.${field}`).toEqual([400, true]);
    }
    if (isIngest) {
      const rows = JSON.stringify({ items: Array(LIMITS.ingestRows + 1).fill({}) });
      expect.soft((await send(server, endpoint, token, {}, rows)).status, name).toBe(400);
    }
    if (endpoint.body) {
      const { statusCode } = await server.app.inject({
        method: endpoint.method,
        url: `/api${endpoint.path}`,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        payload: Buffer.alloc((isIngest ? LIMITS.ingestBodyBytes : LIMITS.jsonBodyBytes) + 1, ' '),
      });
      expect.soft(statusCode, name).toBe(413);
    }
  }
});
