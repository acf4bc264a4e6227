import type { Role } from '@road-inspect/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ownerOf, StoredSession } from '@/src/application/session/stored-session';
import { tapGuard } from '@/src/components/ui/tap-guard';
import { runningApp } from '@/src/context/app-core';
import { overlays } from '@/src/context/overlays';
import { FAKE_ADDRESS, FAKE_PASSWORD } from '../fake/fake-backend';
import { camera } from './test-camera';
import { phone } from './test-phone';

// The router's test library puts in Reanimated's own mock, which lacks this hook.
require('react-native-reanimated').useReducedMotion ??= () => true;

let tapCount = 0;

/** Lets replies arrive, and the fake clock run on. */
export async function wait(milliseconds = 10) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function storeSession(role: Role) {
  const { backend, storage, secrets } = phone;
  const user = backend.users[role];
  const { organization, ...grant } = backend.callAs(user, 'login', {
    email: user.email,
    password: FAKE_PASSWORD,
  });
  const profile = {
    serverAddress: FAKE_ADDRESS,
    account: { user, organization },
    clockOffsetMs: 0,
  };
  const stored = new StoredSession(storage, secrets);
  await stored.saveProfile(profile);
  await stored.saveTokens(ownerOf(profile), grant);
}

/** Starts the whole app on the fake backend. Without `as`, it opens on whatever the phone has stored. */
export async function openApp({ as, url = '/' }: { as?: Role; url?: string } = {}) {
  if (as) await storeSession(as);
  overlays.setState(overlays.getInitialState());
  delete runningApp.core;
  tapCount = 0;
  tapGuard.stop();
  return showScreens(url);
}

async function showScreens(url: string) {
  const app = renderRouter('./app', { initialUrl: url });
  await wait();
  await wait();
  return app;
}

/** As Android does when it is short of memory: the screens are made anew, and the JavaScript lives on. */
export function rebuildScreens(url = '/') {
  screen.unmount();
  return showScreens(url);
}

/** Kills the app: its screens and timers go, and what it stored stays. */
export function killApp() {
  screen.unmount();
  jest.clearAllTimers();
  phone.backend.sockets.clear();
  camera.endProcess();
}

export async function tap(testID: string) {
  tapCount += 1;
  fireEvent.press(await screen.findByTestId(testID));
  await wait();
}

/** Presses a point of the screen, as a thumb does. The guard against a double tap sees only these. */
export async function tapAt(testID: string, pageX = 200, pageY = 780) {
  fireEvent.press(await screen.findByTestId(testID), { nativeEvent: { pageX, pageY } });
  await wait();
}

export async function type(testID: string, text: string) {
  fireEvent.changeText(await screen.findByTestId(testID), text);
  await wait();
}

/** Taps since the app was opened. */
export function taps() {
  return tapCount;
}

afterEach(() => jest.clearAllTimers());
