import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** If Android made the activity anew for one of these, the photo pickers would be dead until a restart. */
const HANDLED_CHANGES = ['fontScale', 'density', 'fontWeightAdjustment', 'colorMode'];

const withLastingActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = getMainActivityOrThrow(mod.modResults);
    const handled = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...handled, ...HANDLED_CHANGES])].join('|');
    return mod;
  });

/** This file overrides the manifest's own setting, so development builds need theirs to reach Metro. */
const PLAIN_HTTP_BY_BUILD = { main: false, debug: true, debugOptimized: true };

const networkSecurityXml = (
  allowsPlainHttp: boolean,
): string => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsPlainHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** Android apps ignore a certificate authority that was installed on the phone, unless they ask. iOS apps trust it. */
const withInstalledAuthorities: ConfigPlugin = (config) => {
  const named = withAndroidManifest(config, (mod) => {
    const { $: application } = getMainApplicationOrThrow(mod.modResults);
    application['android:networkSecurityConfig'] = '@xml/network_security_config';
    return mod;
  });
  return withDangerousMod(named, [
    'android',
    (mod) => {
      for (const [build, allowsPlainHttp] of Object.entries(PLAIN_HTTP_BY_BUILD)) {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src', build, 'res/xml');
        mkdirSync(folder, { recursive: true });
        writeFileSync(
          join(folder, 'network_security_config.xml'),
          networkSecurityXml(allowsPlainHttp),
        );
      }
      return mod;
    },
  ]);
};

const withAndroidFixes: ConfigPlugin = (config) =>
  withInstalledAuthorities(withLastingActivity(config));

export default withAndroidFixes;
