import { DAY_MS } from '@road-inspect/domain';
import { test } from 'vitest';
import { PASSWORD } from '../../backend/tests/support/test-server';
import { expectPage, signIn, startProduct } from '../support/browser';

test('check 10: with access ending in 10 days, every launch shows the reminder', async () => {
  const { server, signedInPhone } = await startProduct();
  const ending = await server.organization('ending.test', {
    accessEndsAt: Date.now() + 10 * DAY_MS,
  });
  const page = await signedInPhone(ending.engineer, { reducedMotion: 'no-preference' });
  const reminder = page.getByText("Your organization's access ends in 10 days");
  await expectPage(reminder).toBeVisible();
  await page.getByTestId('banner-access-close').click();
  await expectPage(reminder).toBeHidden();

  await page.reload();
  await expectPage(reminder).toBeVisible();
  await expectPage(page.getByTestId('launch')).toHaveCount(0);
});

test('check 11: a mismatch is refused; after the change, only the new password signs in', async () => {
  const { org, signedInPhone } = await startProduct();
  const page = await signedInPhone(org.inspector);
  await page.getByTestId('tab-more').click();
  await page.getByTestId('more-change-password').click();
  await page.getByTestId('password-current').fill(PASSWORD);
  await page.getByTestId('password-new').fill('new-roads-2028');
  await page.getByTestId('password-confirm').fill('new-roads-2029');
  await page.getByTestId('password-submit').click();
  await expectPage(page.getByText('The passwords do not match')).toBeVisible();

  await page.getByTestId('password-confirm').fill('new-roads-2028');
  await page.getByTestId('password-submit').click();
  await expectPage(page.getByText('Password changed')).toBeVisible();
  await page.getByTestId('password-done').click();
  await page.getByTestId('more-sign-out').click();
  await page.getByTestId('confirm-yes').click();

  await signIn(page, org.inspector.email, PASSWORD);
  await expectPage(page.getByText('Wrong email or password')).toBeVisible();
  await signIn(page, org.inspector.email, 'new-roads-2028');
  await expectPage(page.getByTestId('tab-map')).toBeVisible();
});

test('check 12: choosing Greek changes every tab and date at once', async () => {
  const { org, signedInPhone } = await startProduct();
  const [defectId] = await org.seedDefects({ firstSeenAt: Date.parse('2025-08-27T09:00:00Z') });
  const page = await signedInPhone(org.engineer);
  await page.getByTestId('tab-more').click();
  await page.getByTestId('more-language').click();
  await page.getByTestId('language-el').click();

  await expectPage(page.getByTestId(/^tab-(map|findings|today|work-orders|more)$/)).toHaveText([
    /Χάρτης/,
    /Ευρήματα/,
    /Σήμερα/,
    /Εντολές/,
    /Άλλα/,
  ]);
  for (const tab of ['findings', 'today', 'work-orders', 'more']) {
    await page.getByTestId(`tab-${tab}`).click();
    await expectPage(page.getByRole('heading', { level: 1 })).toHaveText(/^[\p{Script=Greek} ]+$/u);
  }
  await page.goto(`/defects/${defectId}`);
  await expectPage(page.getByText(/27 Αυγ 2025/).first()).toBeVisible();
});
