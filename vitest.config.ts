import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

type Options = NonNullable<TestProjectInlineConfiguration['test']>;

function project(
  name: string,
  folder: string,
  options: Options = {},
): TestProjectInlineConfiguration {
  return { extends: true, test: { name, include: [`${folder}/**/*.test.ts`], ...options } };
}

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('frontend', import.meta.url)) },
    // Outside Jest's phone presets, the app's modules load as they do in a browser.
    extensions: ['.web.ts', '.ts', '.mjs', '.js', '.json'],
  },
  test: {
    // Generous, since no test measures time and a busy machine must not fail one.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    maxWorkers: Math.min(4, availableParallelism()),
    // Loading the backend afresh for each file would take longer than most files' tests.
    isolate: false,
    projects: [
      project('domain', 'domain/tests'),
      project('sqlite', 'backend/tests/{api,unit}'),
      project('postgres', 'backend/tests/{api,postgres}', {
        globalSetup: 'backend/tests/support/postgres-setup.ts',
      }),
      project('cli', 'backend/tests/cli'),
      project('app', 'frontend/tests/logic', { isolate: true }),
      project('contract', 'e2e/contract'),
      project('browser', 'e2e/browser', { isolate: true }),
    ],
  },
});
