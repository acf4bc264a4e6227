import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from './programs';

export const CHROMIUM_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--enable-unsafe-swiftshader',
  ],
};

export const PHONE_SCREEN: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Athens',
  reducedMotion: 'reduce',
};
