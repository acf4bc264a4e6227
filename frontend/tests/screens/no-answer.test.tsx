import { boundsAround, HOUR_MS, toTimestamp } from '@road-inspect/domain';
import { act } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { savedAreasOf } from '@/src/application/saved-areas/saved-areas';
import { runningApp } from '@/src/context/app-core';
import { FAKE_CENTRE, seedDefect } from '../fake/defect-records';
import { OUTAGES } from '../fake/fake-backend';
import { seedScan } from '../fake/scans';
import { fillDefect, walkTo } from '../support/capture-steps';
import { layOutMaps, panMap } from '../support/map-driver';
import { at, icons, seedStreet, STREET } from '../support/map-steps';
import { killApp, openApp, tap, wait } from '../support/open-app';
import { issue, shown, validated } from '../support/order-steps';
import { phone } from '../support/test-phone';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-01T08:00:00Z') }));

/** Long enough for the phone to stop waiting, and far short of any timeout. */
async function moment() {
  await wait(600);
  await wait(200);
}

async function goTo(href: Href) {
  act(() => router.navigate(href));
  await wait();
  await moment();
}

test.each(OUTAGES)(
  'after a restart with the server %s, a saved area and my orders serve at once',
  async (outage) => {
    const { backend } = phone;
    const { pothole } = seedStreet();
    const shadow = seedDefect(backend, { ...at(0, 20), severity: 4 });
    const later = toTimestamp(backend.now() + HOUR_MS);
    for (let index = 0; index < 55; index++)
      seedDefect(backend, { ...at(9000, index * 30), status: 'validated', lastSeenAt: later });
    const site = validated({ ...at(20_000, 0), note: 'Beside the school gate' });
    seedScan(backend, site.id, { depthMm: 61, areaCm2: 900, volumeL: 4.5 });
    issue({ defectId: site.id, assigneeId: backend.users.inspector.id });

    await openApp({ as: 'inspector', url: '/findings' });
    const session = runningApp.core!.sessions.store.getState().session!;
    await act(() => savedAreasOf(session).save(boundsAround(FAKE_CENTRE, 300)));
    await wait(1000);
    act(
      () =>
        void backend.callAs(backend.users.engineer, 'rejectDefect', {
          id: shadow.id,
          reason: 'duplicate',
        }),
    );
    await wait(6000);
    killApp();

    backend.goOffline(outage);
    await openApp({ url: '/map' });
    await layOutMaps();
    await panMap(STREET);
    await moment();
    expect(icons()).toEqual(['pending-5', 'validated-2']);

    await goTo(`/defects/${site.id}`);
    expect(shown('defect')).toHaveTextContent(/Beside the school gate.*61/);
    await goTo('/review');
    if (outage === 'hanging') await wait(4000);
    expect(shown('review')).toHaveTextContent(/1 of 1.*Pothole/);

    await walkTo(at(-35, 0));
    await goTo('/defects/new');
    await fillDefect();
    expect(shown('duplicate-warning')).toHaveTextContent(/Pothole · 5.m/);
    await tap('new-defect-save');
    await goTo('/today');
    expect(shown('today-done-reported')).toHaveTextContent(/^1/);

    await wait(12_000);
    expect(shown('banner-offline')).toBeOnTheScreen();
    await goTo('/findings');
    expect(shown('findings')).toHaveTextContent(/55 findings/);
    await tap('findings-saved-area');
    await moment();
    expect(shown(`defect-row-${pothole.id}`)).toBeOnTheScreen();
  },
);
