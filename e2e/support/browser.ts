import {
  chromium,
  expect as expectInBrowser,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { afterAll, onTestFinished } from 'vitest';
import { PASSWORD, startTestServer } from '../../backend/tests/support/test-server';
import { WEB_FOLDER } from '../../scripts/lib/build-web';
import { CHROMIUM_OPTIONS, PHONE_SCREEN } from '../../scripts/lib/chromium';

/** Playwright's waiting assertions. The timeout is generous, since no test measures time. */
export const expectPage = expectInBrowser.configure({ timeout: 45_000 });

let browser: Promise<Browser> | undefined;
afterAll(async () => (await browser)?.close());

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await page.getByTestId('sign-in-email').fill(email);
  await page.getByTestId('sign-in-password').fill(password);
  await page.getByTestId('sign-in-submit').click();
}

/** The real backend serving the browser build, with one organization in it. */
export async function startProduct() {
  const server = await startTestServer({ webFolder: WEB_FOLDER });
  const org = await server.organization();

  /** A phone-sized browser of its own, on the sign-in screen. An uncaught error in it fails the test. */
  async function newPhone(options: BrowserContextOptions = {}) {
    browser ??= chromium.launch(CHROMIUM_OPTIONS);
    const context = await (
      await browser
    ).newContext({ ...PHONE_SCREEN, baseURL: server.url, serviceWorkers: 'block', ...options });
    context.setDefaultTimeout(45_000);
    const page = await context.newPage();
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    onTestFinished(async () => {
      await context.close();
      if (errors[0]) throw errors[0];
    });
    await page.goto('/');
    return page;
  }

  async function signedInPhone(
    member: { email: string },
    { path, ...options }: BrowserContextOptions & { path?: string } = {},
  ) {
    const page = await newPhone(options);
    await signIn(page, member.email);
    await page.waitForURL('**/map');
    if (path) await page.goto(path);
    return page;
  }

  return { server, org, newPhone, signedInPhone };
}
