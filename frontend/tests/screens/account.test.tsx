import { DAY_MS, HOUR_MS, MINUTE_MS, problem, toTimestamp } from '@road-inspect/domain';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { seedDefect } from '../fake/defect-records';
import { FAKE_PASSWORD } from '../fake/fake-backend';
import { killApp, openApp, tap, type, wait } from '../support/open-app';
import { phone } from '../support/test-phone';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { version: '7.8.9' } },
  };
});

function endAccessIn(milliseconds: number) {
  phone.backend.organization.accessEndsAt = toTimestamp(phone.backend.now() + milliseconds);
}

async function submitPasswords(current: string, chosen: string, confirmed = chosen) {
  await type('password-current', current);
  await type('password-new', chosen);
  await type('password-confirm', confirmed);
  await tap('password-submit');
}

test('check 10: the reminder can be put away, and is back on the next launch, offline too', async () => {
  endAccessIn(10 * DAY_MS);
  await openApp({ as: 'inspector', url: '/more' });
  expect(screen.getByText("Your organization's access ends in 10 days")).toBeOnTheScreen();
  await tap('banner-access-close');
  expect(screen.queryByTestId('banner-access')).toBeNull();

  killApp();
  phone.backend.goOffline();
  await openApp({ url: '/more' });
  expect(screen.getByTestId('banner-access')).toBeOnTheScreen();
});

test.each([DAY_MS, -DAY_MS, 10 * MINUTE_MS])(
  'C5: with the server %i ms ahead of the phone, the reminder starts 14 days before the end',
  async (offsetMs) => {
    phone.backend.clockOffsetMs = offsetMs;
    // Two minutes before midnight in Athens, on the server's clock.
    jest.useFakeTimers({ now: Date.parse('2027-01-01T21:58:00Z') - offsetMs });
    phone.backend.organization.accessEndsAt = '2027-01-16T22:00:00.000Z';
    await openApp({ as: 'inspector', url: '/profile' });
    await wait(MINUTE_MS);
    expect(screen.queryByTestId('banner-access')).toBeNull();
    await wait(2 * MINUTE_MS);
    expect(screen.getByText("Your organization's access ends in 14 days")).toBeOnTheScreen();
    expect(screen.getByTestId('banner-access')).toHaveTextContent(/16 Jan 2027/);
    expect(screen.getByTestId('profile')).toHaveTextContent(/Last day of access16 Jan 2027/);
  },
);

test('when access ends mid-session, the user is signed out and told why', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-16T21:00:00Z') });
  endAccessIn(HOUR_MS);
  const app = await openApp({ as: 'engineer', url: '/more' });
  expect(screen.getByText("Your organization's access ends today")).toBeOnTheScreen();
  phone.backend.clockOffsetMs = 2 * HOUR_MS;
  await tap('more-dashboard');
  await wait();
  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.getByText("Your organization's access has ended")).toBeOnTheScreen();
});

test('check 11: from the profile, each broken rule is named, and then the password changes', async () => {
  const { script, members } = phone.backend;
  await openApp({ as: 'inspector', url: '/more' });
  await tap('more-profile');
  expect(screen.getByTestId('profile')).toHaveTextContent(
    /Test inspector.*inspector@roads\.test.*Inspector.*North.*roads\.test/,
  );
  await tap('profile-change-password');

  const mistakes: [string, ...Parameters<typeof submitPasswords>][] = [
    ['Enter your current password', '', 'new-roads-2028'],
    ['Use at least 10 characters', FAKE_PASSWORD, 'short1'],
    ['Add a digit', FAKE_PASSWORD, 'only-letters'],
    ['Add a letter', FAKE_PASSWORD, '1234567890'],
    ['Choose one that differs from the current password', FAKE_PASSWORD, FAKE_PASSWORD],
    ['The passwords do not match', FAKE_PASSWORD, 'new-roads-2028', 'new-roads-2029'],
  ];
  for (const [message, ...passwords] of mistakes) {
    await submitPasswords(...passwords);
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(script.callsTo('changePassword')).toEqual([]);

  await submitPasswords('not-my-password', 'Οδόστρωμα2028');
  expect(screen.getByText('The current password is wrong')).toBeOnTheScreen();
  expect(screen.getByTestId('password-new')).toHaveDisplayValue('Οδόστρωμα2028');

  await submitPasswords(FAKE_PASSWORD, 'Οδόστρωμα2028');
  expect(screen.getByText('Password changed')).toBeOnTheScreen();
  expect(members[0]!.password).toBe('Οδόστρωμα2028');
});

test("What's New gives the app's version in the user's language", async () => {
  phone.languageTag = 'uk-UA';
  await openApp({ as: 'operations', url: '/more' });
  await tap('more-whats-new');
  expect(screen.getByText('Версія 7.8.9')).toBeOnTheScreen();
  expect(screen.getByText('Охоплення й патрулювання')).toBeOnTheScreen();
});

test('the app loads behind the launch animation, which is gone within 1.5 s', async () => {
  const moving = jest
    .spyOn(require('react-native-reanimated'), 'useReducedMotion')
    .mockReturnValue(false);
  const cover = () => screen.queryByTestId('launch', { includeHiddenElements: true });
  await openApp({ as: 'inspector', url: '/more' });
  expect(cover()).not.toBeNull();
  expect(screen.getByTestId('more')).toBeOnTheScreen();
  await wait(1000);
  await wait(400);
  expect(cover()).toBeNull();
  moving.mockRestore();
});

test('a fault is logged, and the log is shared from More', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  phone.backend.script.failNext('getAccount', problem('internal'));
  await openApp({ as: 'inspector', url: '/more' });
  await tap('more-share-log');
  expect(share.mock.calls[0]![0].message).toContain('fetch the account: 500 internal');
});

test('a password change whose replies are lost says so, and sending it again succeeds', async () => {
  const { script, members } = phone.backend;
  await openApp({ as: 'inspector', url: '/change-password' });
  script.loseNextReply('changePassword');
  script.loseNextReply('changePassword');
  await submitPasswords(FAKE_PASSWORD, 'new-roads-2028');
  await wait(2000);
  expect(screen.getByTestId('password-unconfirmed')).toHaveTextContent(/may have changed/);
  await tap('password-submit');
  expect(screen.getByTestId('password-changed')).toBeOnTheScreen();
  expect(members[0]!.password).toBe('new-roads-2028');
});

test("times are shown in the organization's zone, not the phone's", async () => {
  phone.backend.organization.timeZone = 'Pacific/Auckland';
  const { id } = seedDefect(phone.backend, { firstSeenAt: '2026-08-27T13:30:00.000Z' });
  await openApp({ as: 'inspector', url: `/defects/${id}` });
  expect(screen.getByTestId('defect-facts')).toHaveTextContent(/First seen28 Aug 2026, 0?1:30/);
});
