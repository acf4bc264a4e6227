import { screen } from '@testing-library/react-native';
import { FAKE_PASSWORD } from '../fake/fake-backend';
import { killApp, openApp, tap, type, wait } from '../support/open-app';
import { phone } from '../support/test-phone';

async function signIn(password = FAKE_PASSWORD) {
  await type('sign-in-email', ' Inspector@roads.test');
  await type('sign-in-password', password);
  await tap('sign-in-submit');
}

test('an inspector signs in, lands on the map, and is still signed in after a restart', async () => {
  const app = await openApp();
  expect(screen.getByText('Ask your administrator for an account')).toBeOnTheScreen();
  await signIn();
  expect(app.getPathname()).toBe('/map');
  expect([...phone.storage.values.values()].join()).not.toContain('refresh-');

  killApp();
  expect((await openApp()).getPathname()).toBe('/map');
});

test('each refusal has its own message', async () => {
  const { backend } = phone;
  await openApp();
  await signIn('not-the-password');
  expect(screen.getByText('Wrong email or password')).toBeOnTheScreen();

  backend.organization.accessEndsAt = '2020-01-01T00:00:00.000Z';
  await signIn();
  expect(screen.getByText("Your organization's access has ended")).toBeOnTheScreen();

  backend.members[0]!.suspended = true;
  await signIn();
  expect(screen.getByText(/Your account is suspended/)).toBeOnTheScreen();
});

test('a 401 that cannot be refreshed returns to Sign-in, and says why', async () => {
  const app = await openApp({ as: 'engineer', url: '/more' });
  phone.backend.sessions.clear();
  await tap('tab-today');
  await wait();
  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});

test('a release build takes only an HTTPS server', async () => {
  await openApp();
  await tap('sign-in-server');
  await type('server-address', 'http://roads.example.org');
  await tap('server-save');
  expect(screen.getByText('The address must start with https://')).toBeOnTheScreen();

  await type('server-address', ' Roads.Example.org/ ');
  await tap('server-save');
  expect(screen.getByTestId('sign-in-server')).toHaveTextContent(/roads\.example\.org$/);
});

test("the device's language applies until one is chosen, which then goes to the account", async () => {
  phone.languageTag = 'it-IT';
  await openApp({ as: 'inspector', url: '/more' });
  expect(screen.getByText('Lingua')).toBeOnTheScreen();

  await tap('more-language');
  await tap('language-el');
  expect(screen.getByText('Γλώσσα')).toBeOnTheScreen();
  expect(phone.backend.users.inspector.language).toBe('el');

  await tap('more-sign-out');
  await tap('confirm-yes');
  expect(screen.getByTestId('sign-in-language')).toHaveTextContent(/Italiano/);
});

test('signing out asks first, then revokes the session', async () => {
  const app = await openApp({ as: 'inspector', url: '/more' });
  await tap('more-sign-out');
  expect(phone.backend.sessions.size).toBe(1);
  await tap('confirm-yes');
  expect(app.getPathname()).toBe('/sign-in');
  expect(phone.backend.sessions.size).toBe(0);
  expect(phone.secrets.values.size).toBe(0);
});
