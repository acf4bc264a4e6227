import { buildBackend, CLI_BUNDLE } from '../lib/build-backend';
import { buildWeb } from '../lib/build-web';
import { runNode } from '../lib/run';

const args = process.argv.slice(2);
await buildBackend();
if (args[0] === 'demo' || args[0] === 'serve') await buildWeb();
// npm runs scripts from the root; file arguments are relative to where the user is.
process.exitCode = await runNode([CLI_BUNDLE, ...args], {
  cwd: process.env.INIT_CWD ?? process.cwd(),
});
