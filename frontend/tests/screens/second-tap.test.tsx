import { act, screen } from '@testing-library/react-native';
import { defectsOf, seedDefect } from '../fake/defect-records';
import { openApp, tapAt, wait } from '../support/open-app';
import { phone } from '../support/test-phone';

const validated = () =>
  [...defectsOf(phone.backend).values()].filter(({ status }) => status === 'validated').length;

beforeEach(() => jest.useFakeTimers());

test('a burst of taps counts once, while a brisk run of reviews and a tap elsewhere are not held up', async () => {
  for (let count = 0; count < 6; count++) seedDefect(phone.backend, {});
  await openApp({ as: 'inspector', url: '/review' });
  for (const gap of [80, 300, 300, 450]) {
    await tapAt('defect-validate', 290 + gap / 20, 740);
    await wait(gap);
  }
  expect(validated()).toBe(1);

  for (let count = 0; count < 3; count++) {
    await wait(450);
    await tapAt('defect-validate', 290, 740);
  }
  expect(validated()).toBe(4);

  await tapAt('defect-reject', 100, 740);
  await wait(200);
  await tapAt('sheet-close', 100, 740);
  expect(screen.getByTestId('reject-confirm')).toBeOnTheScreen();
});

test("a finding that a colleague's decision has just brought under the thumb is not decided unseen", async () => {
  const { backend } = phone;
  const [, second] = [5, 4, 3].map((severity) => seedDefect(backend, { severity }));
  await openApp({ as: 'inspector', url: '/review' });
  await tapAt('defect-validate');
  await wait(5000);

  act(() => void backend.callAs(backend.users.engineer, 'validateDefect', { id: second!.id }));
  await wait(100);
  await tapAt('defect-validate');
  expect(validated()).toBe(2);
});
