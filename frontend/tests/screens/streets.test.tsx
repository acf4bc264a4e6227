import { boundsAround, toPosition } from '@road-inspect/domain';
import { act, screen } from '@testing-library/react-native';
import { savedAreasOf } from '@/src/application/saved-areas/saved-areas';
import { runningApp } from '@/src/context/app-core';
import { FAKE_CENTRE } from '../fake/defect-records';
import { OUTAGES } from '../fake/fake-backend';
import { addAsset, addRoad } from '../fake/network';
import { drawn, layOutMaps, panMap, tapMap } from '../support/map-driver';
import { at, icons, lastCameraStop, openMap, seedStreet, STREET } from '../support/map-steps';
import { killApp, openApp, tap, type, wait } from '../support/open-app';
import { shown } from '../support/order-steps';
import { phone } from '../support/test-phone';

const eastwards = (fromM: number, toM: number) => ({
  type: 'LineString' as const,
  coordinates: [at(fromM, 0), at(toM, 0)].map(toPosition),
});

/** Two lines, 1.2 km and five open defects in all. */
function seedLongStreet() {
  const seeded = seedStreet();
  const streetId = seeded.road.streetId!;
  addRoad(phone.backend, {
    streetId,
    geometry: eastwards(400, 800),
    openBySeverity: [0, 0, 3, 0, 0],
  });
  return { ...seeded, streetId };
}

async function search(text: string) {
  await tap('map-search');
  await type('map-search-field', text);
  for (const pauseMs of [400, 600, 200]) await wait(pauseMs);
}

it('a tap gives the whole street and then its stretch, and leads to its page and its findings', async () => {
  const { streetId } = seedLongStreet();
  const section = { ...FAKE_CENTRE, lengthM: 600, condition: 'poor' as const };
  phone.backend.canned.getStreet = {
    pendingCount: 1,
    backlogCount: 4,
    sections: [
      {
        ...section,
        nearName: 'Ermou',
        geometry: eastwards(-400, 200),
        openBySeverity: [0, 1, 0, 0, 1],
      },
      {
        ...section,
        nearName: 'Olympou',
        geometry: eastwards(200, 800),
        openBySeverity: [0, 0, 3, 0, 0],
      },
    ],
  };
  const app = await openMap();
  await panMap({ ...FAKE_CENTRE, zoom: 13 });
  await tap('map-view-condition');
  await wait(200);
  expect(drawn('roads')[0]!.properties).toMatchObject({ condition: 'unknown' });

  await tapMap(at(300, 20));
  await wait();
  expect(shown('map-panel')).toHaveTextContent(/^Egnatia.*1.2.km.*5Open defects/);
  expect(shown('street-stretch')).toHaveTextContent(/3 open defects · Near OlympouPoor/);
  expect(drawn('selected-street').map(({ properties }) => properties!.isChosen)).toEqual([
    false,
    true,
  ]);

  await tap('map-panel-open');
  expect(shown('street-review')).toHaveTextContent(/Review 1 finding/);
  expect(screen.queryByTestId('street-plan')).toBeNull();
  await tap('street-defects');
  expect(app.getSearchParams()).toMatchObject({ streetId, status: 'pending,validated' });
  expect(shown('findings-chip-streetId')).toHaveTextContent(/Egnatia/);
  expect(shown('findings')).toHaveTextContent(/2 findings/);
});

it('the roads stay on the map while their condition is on its way', async () => {
  seedStreet();
  await openMap();
  phone.backend.goOffline('hanging');
  await tap('map-view-condition');
  await wait(300);
  expect(drawn('roads')).toHaveLength(1);
});

it('operations rank the streets and plan one, and an inspector has no such list', async () => {
  const { streetId } = seedLongStreet();
  const { backend } = phone;
  const { items } = backend.callAs(backend.users.operations, 'listStreets', {});
  backend.canned.rankStreets = ({ by }) => ({ items: by === 'worst' ? [] : items });
  backend.canned.getStreet = { pendingCount: 1, backlogCount: 4 };
  await openApp({ as: 'operations', url: '/streets' });
  expect(shown('streets')).toHaveTextContent(/No street has open defects/);
  await tap('streets-rank-worsening');
  await tap(`street-row-${streetId}`);
  expect(shown('street-plan')).toHaveTextContent(/Plan 4 repairs/);
  expect(screen.queryByTestId('street-review')).toBeNull();
  killApp();

  await openApp({ as: 'inspector', url: '/streets' });
  expect(screen.getByText('Not part of your role')).toBeOnTheScreen();
});

it('search takes coordinates and tells assets apart, and the map shows only the chosen types', async () => {
  seedStreet();
  const sign = addAsset(phone.backend, {
    externalId: 'S-17',
    name: 'Give way',
    geometry: { type: 'Point', coordinates: toPosition(at(30, 40)) },
  });
  phone.gps.moveTo(FAKE_CENTRE);
  await openMap();
  await search('give');
  expect(shown(`map-asset-${sign.id}`)).toHaveTextContent(/S-17 · 50.m away/);
  await type('map-search-field', '40.6305, 22.9502');
  await tap('map-coordinates');
  expect(lastCameraStop()).toMatchObject({ lng: expect.closeTo(22.9502, 6), zoom: 17 });
  expect(shown('map-panel-report')).toBeOnTheScreen();

  await tap('map-panel-close');
  await panMap(STREET);
  expect(icons('assets')).toEqual(['asset-bus_stop', 'asset-sign']);
  await tap('map-filters');
  await tap('filter-asset-sign');
  await wait(200);
  expect(icons('assets')).toEqual(['asset-sign']);
});

it.each(OUTAGES)(
  'after a restart with the server %s, a saved street is found from far away, and has its panel and page',
  async (outage) => {
    const { streetId, stop } = seedLongStreet();
    await openMap();
    await panMap({ ...at(30_000, 0), zoom: 16 });
    const session = runningApp.core!.sessions.store.getState().session!;
    await act(() => savedAreasOf(session).save(boundsAround(FAKE_CENTRE, 300)));
    await wait(1000);
    killApp();

    phone.backend.goOffline(outage);
    await openApp({ url: '/map' });
    await layOutMaps();
    await search('kamara');
    expect(shown(`map-asset-${stop.id}`)).toBeOnTheScreen();
    await type('map-search-field', 'egna');
    for (const pauseMs of [400, 600, 200]) await wait(pauseMs);
    expect(shown(`map-street-${streetId}`)).toHaveTextContent(/1.2.km · 5 open defects/);
    await tap('sheet-close');

    // An overview's roads have no ids, so the point alone must find the street.
    await panMap({ ...FAKE_CENTRE, zoom: 13 });
    for (const pauseMs of [600, 200]) await wait(pauseMs);
    await tapMap(at(300, 20));
    for (const pauseMs of [600, 200]) await wait(pauseMs);
    expect(shown('street-open-defects')).toHaveTextContent(/^5/);
    await tap('map-panel-open');
    for (const pauseMs of [600, 200]) await wait(pauseMs);
    expect(shown('street')).toHaveTextContent(/Egnatia.*1.2.km/);
  },
);
