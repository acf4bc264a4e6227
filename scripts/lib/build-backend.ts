import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { dependencies } from '../../package.json';
import { ROOT } from './run';
import { buildWhenChanged } from './when-changed';

export const CLI_BUNDLE = join(ROOT, 'dist/cli.js');

export function buildBackend(): Promise<void> {
  return buildWhenChanged({
    name: 'backend',
    inputs: ['backend/src', 'domain/src', 'package.json', 'scripts/lib/build-backend.ts'],
    output: CLI_BUNDLE,
    async build() {
      rmSync(join(ROOT, 'dist/chunks'), { recursive: true, force: true });
      await build({
        absWorkingDir: ROOT,
        entryPoints: { cli: 'backend/src/cli/main.ts' },
        outdir: 'dist',
        chunkNames: 'chunks/[name]-[hash]',
        bundle: true,
        splitting: true,
        platform: 'node',
        target: 'node20.19',
        format: 'esm',
        external: Object.keys(dependencies),
      });
      // The demo looks for its camera clip beside its own code.
      cpSync(join(ROOT, 'backend/src/demo/fleet/clip'), join(ROOT, 'dist/chunks/clip'), {
        recursive: true,
      });
    },
  });
}
