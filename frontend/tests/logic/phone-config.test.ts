import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { SPLASH_LOGO_WIDTH } from '@/src/theme/logo-shapes';
import { FRONTEND, packageFile } from '../../../scripts/lib/run';

/** What Expo's config plugins would write into the native projects. */
function introspect() {
  const command = [packageFile('expo', 'bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    APP_ID: 'gr.roads.field',
  };
  return JSON.parse(
    execFileSync(process.execPath, command, { cwd: FRONTEND, env, encoding: 'utf8' }),
  );
}

test('the phone builds ask only for what the app uses, and say why in every language', () => {
  const config = introspect();
  const { ios, android } = config._internal.modResults;
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'gr.roads.field',
    'gr.roads.field',
  ]);
  expect(config.plugins).toContainEqual([
    'expo-splash-screen',
    expect.objectContaining({ imageWidth: SPLASH_LOGO_WIDTH }),
  ]);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);

  const asked = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
  expect(asked.join(' ').replaceAll('UsageDescription', '')).toBe(
    'NSCamera NSLocalNetwork NSLocationWhenInUse NSPhotoLibrary',
  );
  for (const language of LANGUAGES) {
    const prompts = JSON.parse(readFileSync(join(FRONTEND, config.locales[language]), 'utf8')).ios;
    expect(Object.keys(prompts).sort()).toEqual(asked);
    for (const key of asked) expect(prompts[key] === ios.infoPlist[key]).toBe(language === 'en');
  }

  const granted = (android.manifest.manifest['uses-permission'] as { $: Record<string, string> }[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(granted).toContain('android.permission.ACCESS_FINE_LOCATION');
  expect(granted.join()).not.toMatch(/BACKGROUND|RECORD_AUDIO|FOREGROUND_SERVICE|ALERT_WINDOW/);
});
