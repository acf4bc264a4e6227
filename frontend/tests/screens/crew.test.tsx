import { screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { FAKE_CENTRE } from '../fake/defect-records';
import { at, seedStreet } from '../support/map-steps';
import { openApp, tap, wait } from '../support/open-app';
import { issue, listedNumbers, search, validated } from '../support/order-steps';
import { phone } from '../support/test-phone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test("Navigate opens the phone's maps app, or gives the coordinates, and Share names the thing", async () => {
  const { stop } = seedStreet();
  const openURL = jest
    .spyOn(Linking, 'openURL')
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No app'));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp({ as: 'inspector', url: `/assets/${stop.id}` });
  await tap('place-navigate');
  const point = `${stop.lat.toFixed(6)},${stop.lng.toFixed(6)}`;
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${point}` : `geo:${point}?q=${point}`,
  );
  await tap('place-navigate');
  const coordinates = `${stop.lat.toFixed(5)}, ${stop.lng.toFixed(5)}`;
  expect(
    screen.getByText(`No maps app could be opened. The place is at ${coordinates}.`),
  ).toBeOnTheScreen();
  await tap('place-share');
  expect(share.mock.lastCall![0].message).toMatch(
    new RegExp(`^Bus stop · Kamara.*${coordinates}$`, 's'),
  );
});

test('Share on a defect gives its number, street and coordinates', async () => {
  const { id, number } = validated({ lat: 40.5, lng: 22.25, nearName: 'Aristotelous' });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp({ as: 'operations', url: `/defects/${id}` });
  await tap('place-share');
  expect(share.mock.lastCall![0].message).toMatch(
    new RegExp(`· D-${number}\nEgnatia, near Aristotelous\n40.50000, 22.25000$`),
  );
});

test('a defect and its order at your own position have no direction', async () => {
  phone.gps.moveTo(FAKE_CENTRE);
  issue({ defectId: validated(at(2, 0)).id });
  await openApp({ as: 'engineer', url: '/work-orders' });
  expect(screen.getByTestId('order-card-1')).toHaveTextContent(/Right here/);
  await tap('order-card-1');
  await tap('order-defect');
  expect(screen.getByTestId('defect-direction')).toHaveTextContent(/Right here$/);
});

test('the orders map says that it counts open orders, and how many it cannot show', async () => {
  issue({ defectId: validated(at(100, 0)).id });
  issue({ defectId: null });
  await openApp({ as: 'engineer', url: '/work-orders' });
  expect(screen.getByText('2 orders')).toBeOnTheScreen();
  await tap('orders-view-map');
  expect(await screen.findByText('2 open orders · 1 with no place')).toBeOnTheScreen();
});

test('Nearest finds an order that lies beyond the first page', async () => {
  phone.gps.moveTo(FAKE_CENTRE);
  for (let index = 0; index < 205; index++)
    issue({ defectId: validated(at(5000 - 20 * index, 0)).id });
  await openApp({ as: 'engineer', url: '/work-orders' });
  await tap('orders-nearest');
  await wait();
  await wait();
  expect(listedNumbers().slice(0, 2)).toEqual([205, 204]);
});

test('a job is one card in the list, and a search finds its orders', async () => {
  const { backend } = phone;
  const orders = ['Patch east end', 'Patch west end'].map((title) => ({
    id: backend.newId(),
    title,
    priority: 'medium' as const,
    defectId: validated().id,
  }));
  const { job } = backend.callAs(backend.users.engineer, 'createJob', {
    id: backend.newId(),
    name: 'Resurface Egnatia',
    orders,
  });
  issue({ title: 'Sweep' });
  await openApp({ as: 'engineer', url: '/work-orders' });
  expect(screen.getByTestId(`job-card-${job.id}`)).toHaveTextContent(/Resurface Egnatia/);
  expect(listedNumbers()).toEqual([3]);
  await search('west');
  expect(listedNumbers()).toEqual([2]);
});
