import { offsetByMetres, type LatLng } from '@road-inspect/domain';
import { act, screen } from '@testing-library/react-native';
import { defectsOf, FAKE_CENTRE } from '../fake/defect-records';
import { openApp, tap, wait } from './open-app';
import { phone } from './test-phone';

export const east = (metres: number) => offsetByMetres(FAKE_CENTRE, metres, 0);
export const reports = () =>
  [...defectsOf(phone.backend).values()].filter(({ source }) => source === 'manual');
export const placeStatus = () => screen.getByTestId('place-status');
export const openForm = (url = '/defects/new') => openApp({ as: 'inspector', url });

export async function walkTo(point: LatLng, fix = {}) {
  act(() => phone.gps.moveTo(point, fix));
  await wait();
}

export async function fillDefect() {
  await tap('photo-camera');
  await tap('new-defect-type-pothole');
  await tap('new-defect-severity-4');
}
