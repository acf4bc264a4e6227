import { buildBackend } from '../lib/build-backend';
import { buildWeb } from '../lib/build-web';

await buildBackend();
await buildWeb();
