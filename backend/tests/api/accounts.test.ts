import { DAY_MS, MINUTE_MS } from '@road-inspect/domain';
import { describe, expect, test } from 'vitest';
import { clientOf } from '../support/client';
import { PASSWORD, startTestServer } from '../support/test-server';

async function setUp() {
  const server = await startTestServer();
  const org = await server.organization();
  const logIn = (email: string, password = PASSWORD) =>
    server.visitor.call('login', { email, password });
  return { server, org, logIn };
}

describe('signing in', () => {
  test('ignores the case of the email and spaces around it', async () => {
    const { org, logIn } = await setUp();
    const grant = await logIn('  Inspector@Roads.TEST ');
    expect(grant).toMatchObject({
      user: { id: org.inspector.id, role: 'inspector' },
      accessEndsAt: null,
    });
  });

  test('reveals suspension and ended access only after the right password', async () => {
    const { server, org, logIn } = await setUp();
    const ending = await server.organization('ending.test', { accessEndsAt: Date.now() + DAY_MS });
    await server.services.database.write(({ db }) =>
      db.updateTable('users').set({ suspended: 1 }).where('id', '=', org.engineer.id).execute(),
    );
    server.clock.offsetMs = 2 * DAY_MS;

    for (const email of [org.engineer.email, ending.engineer.email, 'nobody@roads.test']) {
      await expect(logIn(email, 'not-the-password-1')).rejects.toMatchObject({
        code: 'wrong_credentials',
      });
    }
    await expect(logIn(org.engineer.email)).rejects.toMatchObject({ code: 'account_suspended' });
    await expect(logIn(ending.engineer.email)).rejects.toThrow(
      "Your organization's access has ended",
    );
  });

  test('throttles parallel guesses at one account, but not its colleagues, and only for a while', async () => {
    const { server, org, logIn } = await setUp();
    const guesses = Array.from({ length: 12 }, () =>
      logIn(org.inspector.email, 'guess').catch(({ code }) => code),
    );
    expect(
      (await Promise.all(guesses)).filter((code) => code === 'wrong_credentials'),
    ).toHaveLength(5);
    await expect(logIn(org.inspector.email)).rejects.toMatchObject({ status: 429 });
    await expect(logIn(org.engineer.email)).resolves.toHaveProperty('accessToken');

    server.clock.offsetMs = 16 * MINUTE_MS;
    await expect(logIn(org.inspector.email)).resolves.toHaveProperty('accessToken');
  });

  test('gives an address with many failures one try an account, which a right password passes', async () => {
    const { server, org, logIn } = await setUp();
    const failures = Array.from({ length: 100 }, (_, n) => ({
      email: `${n}@roads.test`,
      address: '127.0.0.1',
      at: Date.now(),
    }));
    await server.services.database.write(({ db }) =>
      db.insertInto('passwordAttempts').values(failures).execute(),
    );

    await expect(logIn(org.inspector.email, 'guess')).rejects.toMatchObject({
      code: 'wrong_credentials',
    });
    await expect(logIn(org.inspector.email, 'guess')).rejects.toMatchObject({
      code: 'too_many_attempts',
    });
    await expect(logIn(org.engineer.email)).resolves.toHaveProperty('accessToken');
  });
});

describe('a session', () => {
  test('outlives its access token through refresh, even when a refresh is repeated', async () => {
    const { server, org } = await setUp();
    server.clock.offsetMs = 16 * MINUTE_MS;
    await expect(org.inspector.call('getAccount')).rejects.toMatchObject({ status: 401 });

    const { refreshToken } = org.inspector.grant;
    await server.visitor.call('refresh', { refreshToken });
    const { accessToken } = await server.visitor.call('refresh', { refreshToken });
    expect((await clientOf(server.url, accessToken).call('getAccount')).user.id).toBe(
      org.inspector.id,
    );
  });

  test('ends at sign-out, for both tokens and the socket', async () => {
    const { server, org } = await setUp();
    const { messages } = await org.inspector.listen();
    const { refreshToken } = org.inspector.grant;
    await server.visitor.call('logout', { refreshToken });

    await expect(server.visitor.call('refresh', { refreshToken })).rejects.toMatchObject({
      status: 401,
    });
    await expect(org.inspector.call('getAccount')).rejects.toMatchObject({ status: 401 });
    await expect.poll(() => messages.at(-1)).toMatchObject({ type: 'refused', status: 401 });
  });
});

describe('changing the password', () => {
  test("ends the user's other sessions and the old password, and keeps this session", async () => {
    const { server, org, logIn } = await setUp();
    const other = await logIn(org.inspector.email);
    await org.inspector.call('changePassword', { current: PASSWORD, new: 'κωδικόςδρόμου7' });

    await expect(org.inspector.call('getAccount')).resolves.toHaveProperty('user');
    await expect(
      server.visitor.call('refresh', { refreshToken: other.refreshToken }),
    ).rejects.toMatchObject({ status: 401 });
    await expect(logIn(org.inspector.email)).rejects.toMatchObject({ code: 'wrong_credentials' });
    await expect(
      logIn(org.inspector.email, 'κωδικόςδρόμου7'.normalize('NFD')),
    ).resolves.toHaveProperty('user');
  });

  test('refuses a wrong current password without a 401, and a weak new one', async () => {
    const { org } = await setUp();
    await expect(
      org.inspector.call('changePassword', { current: 'wrong', new: 'long-enough-1' }),
    ).rejects.toMatchObject({ status: 400, code: 'wrong_current_password' });
    for (const weak of ['short-1', 'no-digits-at-all', '12345678901', PASSWORD]) {
      await expect(
        org.inspector.call('changePassword', { current: PASSWORD, new: weak }),
      ).rejects.toMatchObject({ code: 'invalid_input' });
    }
  });
});

test('the OpenAPI document describes the routes', async () => {
  const { url } = await startTestServer();
  const { paths } = await (await fetch(`${url}/api/openapi.json`)).json();
  expect(
    paths['/api/auth/login'].post.requestBody.content['application/json'].schema.required,
  ).toEqual(['email', 'password']);
});

test('any number of right passwords at once all get in, and wrong ones at once get five tries', async () => {
  const server = await startTestServer();
  const { email } = (await server.organization()).inspector;
  const twelveTimes = (password: string) =>
    Promise.all(
      Array.from({ length: 12 }, () =>
        server.visitor.call('login', { email, password }).then(
          () => 200,
          ({ status }) => status,
        ),
      ),
    );

  expect(await twelveTimes(PASSWORD)).toEqual(Array(12).fill(200));
  expect((await twelveTimes('wrong-password')).filter((status) => status !== 429)).toHaveLength(5);
});
