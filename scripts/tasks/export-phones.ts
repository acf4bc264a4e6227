import { join } from 'node:path';
import { exportApp } from '../lib/build-web';
import { ROOT } from '../lib/run';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await exportApp([
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  join(ROOT, '.cache/phone-bundles'),
  ...bytecode,
]);
