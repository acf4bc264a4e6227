import { test } from 'vitest';
import { expectPage, signIn, startProduct } from '../support/browser';

test('a wrong password is refused; the right one lasts through a reload until sign-out', async () => {
  const { org, newPhone } = await startProduct();
  const page = await newPhone();
  await signIn(page, org.inspector.email, 'not-the-password');
  await expectPage(page.getByText('Wrong email or password')).toBeVisible();

  await signIn(page, org.inspector.email);
  await page.getByTestId('tab-more').click();
  await page.reload();
  await page.getByTestId('more-sign-out').click();
  await page.getByTestId('confirm-yes').click();
  await expectPage(page.getByText('Ask your administrator for an account')).toBeVisible();
});
