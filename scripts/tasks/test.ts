import { buildBackend } from '../lib/build-backend';
import { buildWeb } from '../lib/build-web';
import { findChromium, findPostgresProgram } from '../lib/programs';
import { FRONTEND, packageFile, runNode } from '../lib/run';

const hasChromium = findChromium() !== undefined;
const hasPostgres = findPostgresProgram('initdb') !== undefined;
const skipped = [
  ...(hasChromium
    ? []
    : ['the browser suite: Chromium is not on the PATH, and CHROMIUM_PATH is not set']),
  ...(hasPostgres ? [] : ["the PostgreSQL suite: PostgreSQL's initdb was not found"]),
];
if (skipped.length > 0 && process.argv.includes('--no-skips')) {
  console.error(`Cannot run ${skipped.join('; nor ')}.`);
  process.exit(1);
}

function vitest(...projects: string[]): Promise<number> {
  return runNode([
    packageFile('vitest', 'vitest.mjs'),
    'run',
    ...projects.map((name) => `--project=${name}`),
  ]);
}

await buildBackend();
await buildWeb();
const suites: Record<string, () => Promise<number>> = {
  'domain, backend on SQLite, app logic and API contract': () =>
    vitest('domain', 'sqlite', 'cli', 'app', 'contract'),
  ...(hasPostgres && { 'backend on PostgreSQL': () => vitest('postgres') }),
  'screens under the iOS and Android presets': () =>
    runNode([packageFile('jest', 'bin/jest.js')], { cwd: FRONTEND }),
  ...(hasChromium && { browser: () => vitest('browser') }),
};

const summary: string[] = [];
for (const [name, run] of Object.entries(suites)) {
  console.log(`\nTesting: ${name}`);
  const passed = (await run()) === 0;
  summary.push(`${passed ? 'Passed' : 'FAILED'}: ${name}`);
  if (!passed) process.exitCode = 1;
}
console.log(['', ...summary, ...skipped.map((reason) => `Skipped ${reason}`)].join('\n'));
