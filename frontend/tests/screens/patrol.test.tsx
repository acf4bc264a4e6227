import { offsetByMetres } from '@road-inspect/domain';
import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { seedDefect } from '../fake/defect-records';
import { killApp, openApp, tap, wait } from '../support/open-app';
import { phone } from '../support/test-phone';

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('a patrol keeps the screen on, asks about the defect ahead, outlives a kill, and lets go of the GPS at its end', async () => {
  const defect = seedDefect(phone.backend);
  async function driveTo(...metres: number[]) {
    for (const eastM of metres) {
      await wait(2000);
      act(() => phone.gps.moveTo(offsetByMetres(defect, eastM, 0)));
      await wait();
    }
  }
  await openApp({ as: 'inspector', url: '/patrol' });
  await tap('patrol-start');
  expect(screen.getByTestId('patrol-no-fix')).toBeOnTheScreen();
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('patrol');
  await driveTo(-150, -120, -90);
  expect(await screen.findByTestId('patrol-next')).toHaveTextContent(/90\sm ahead/);
  await tap('patrol-there');
  expect(screen.getByTestId('patrol-clear')).toBeOnTheScreen();

  const killedAt = Date.now();
  killApp();
  await openApp({ url: '/more' });
  // Opening the app puts the fake clock back to the real time.
  jest.setSystemTime(killedAt);
  await driveTo(-60);
  await tap('banner-patrol-open');
  await tap('patrol-end');
  expect(screen.getByTestId('patrol-distance')).toHaveTextContent(/90\sm/);
  expect(await screen.findByTestId('patrol-sent')).toBeOnTheScreen();
  const lastCallOf = (mock: typeof deactivateKeepAwake) =>
    jest.mocked(mock).mock.invocationCallOrder.at(-1)!;
  expect(deactivateKeepAwake).toHaveBeenLastCalledWith('patrol');
  expect(lastCallOf(deactivateKeepAwake)).toBeGreaterThan(lastCallOf(activateKeepAwakeAsync));
  expect(phone.gps.watchers.size).toBe(0);
});
