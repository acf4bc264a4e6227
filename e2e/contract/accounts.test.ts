import { expect, test } from 'vitest';
import { FAKE_PASSWORD } from '@/tests/fake/fake-backend';
import { describeContract } from '../support/contract';

describeContract('accounts', (open) => {
  test('signing in gives the account and opens the event socket', async () => {
    const session = await (await open()).signIn('engineer');
    expect(await session.api.getAccount()).toMatchObject({
      user: { role: 'engineer', teamName: 'North', language: null },
      organization: { name: 'roads.test' },
    });
    await expect.poll(() => session.connection.store.getState().live).toBe('live');
  });

  test('an unknown email is refused with its code', async () => {
    const phone = (await open()).newPhone();
    await expect(phone.signIn('inspector', 'nobody@roads.test')).rejects.toMatchObject({
      status: 401,
      code: 'wrong_credentials',
    });
  });

  test('an expired token is renewed unseen, for calls and uploads alike', async () => {
    const world = await open();
    const { api } = await world.signIn('inspector');
    world.expireAccessTokens();
    const [account, key] = await Promise.all([
      api.updateAccount({ language: 'uk' }),
      api.uploadPhoto(await world.photo()),
    ]);
    expect(account.user.language).toBe('uk');
    expect(await api.uploadPhoto(await world.photo())).toBe(key);
  });

  test('a wrong current password is not an expired session', async () => {
    const phone = (await open()).newPhone();
    const { api } = await phone.signIn('inspector');
    await expect(
      api.changePassword({ current: 'wrong', new: 'another-one-7' }),
    ).rejects.toMatchObject({ code: 'wrong_current_password' });
    await expect(
      api.changePassword({ current: FAKE_PASSWORD, new: 'short' }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
    expect(phone.session).not.toBeNull();
  });

  test('a password change can be sent again after a lost reply', async () => {
    const { api } = await (await open()).signIn('inspector');
    const change = { current: FAKE_PASSWORD, new: 'another-one-7' };
    await api.changePassword(change);
    await expect(api.changePassword(change)).resolves.toEqual({ ok: true });
    await expect(api.changePassword({ ...change, new: 'a-third-one-8' })).rejects.toMatchObject({
      code: 'wrong_current_password',
    });
  });

  test('a revoked session ends on the phone at its next call', async () => {
    const phone = (await open()).newPhone();
    const { api, tokens } = await phone.signIn('inspector');
    await api.logout({ refreshToken: tokens.current().refreshToken });
    await expect(api.getAccount()).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(phone.session).toBeNull();
  });
});
