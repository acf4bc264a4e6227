import { join } from 'node:path';
import { ROOT } from '../lib/run';

// A --data of the user's own comes later, and wins.
process.argv.splice(2, 0, 'demo', '--data', join(ROOT, '.demo'));
await import('./cli');
