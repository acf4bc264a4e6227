import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzipSync } from 'node:zlib';
import { buildServiceWorker } from './build-service-worker';
import { FRONTEND, packageFile, ROOT, runNode } from './run';
import { buildWhenChanged } from './when-changed';

export const WEB_FOLDER = join(ROOT, 'dist/web');
/** MapLibre's worker cannot be bundled, so it is served beside the page. */
const MAP_WORKER = 'maplibre-gl-worker.mjs';
/** Nor can PDF.js, which the report viewer fetches when it opens. */
const PDF_RENDERER = 'pdfjs.mjs';

export async function exportApp(args: string[]): Promise<void> {
  // Left to itself, Metro uses one of two cores.
  const workers = ['--max-workers', String(Math.min(4, availableParallelism()))];
  const status = await runNode([packageFile('expo', 'bin/cli'), 'export', ...workers, ...args], {
    cwd: FRONTEND,
    asProgress: true,
  });
  if (status !== 0) throw new Error('The app did not build');
}

/** Browsers take Brotli over HTTPS only, so there is a gzipped copy too. */
async function precompress(folder: string): Promise<void> {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const paths = names
    .filter((name) => /\.(m?js|css|ttf)$/.test(name))
    .map((name) => join(folder, name));
  await Promise.all(
    paths.map(async (path) => {
      const content = readFileSync(path);
      writeFileSync(`${path}.gz`, gzipSync(content));
      writeFileSync(`${path}.br`, await promisify(brotliCompress)(content));
    }),
  );
}

export function buildWeb(): Promise<void> {
  const appInputs = [
    'app',
    'src',
    'assets',
    'public',
    'service-worker',
    'app.config.ts',
    'metro.config.js',
    'babel.config.js',
  ];
  return buildWhenChanged({
    name: 'web app',
    inputs: [
      ...appInputs.map((name) => `frontend/${name}`),
      'domain/src',
      'package-lock.json',
      'scripts/lib',
    ],
    settings: JSON.stringify(
      Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
    ),
    output: join(WEB_FOLDER, 'index.html'),
    async build() {
      await exportApp(['--platform', 'web', '--output-dir', WEB_FOLDER]);
      copyFileSync(packageFile('maplibre-gl', `dist/${MAP_WORKER}`), join(WEB_FOLDER, MAP_WORKER));
      copyFileSync(new URL(import.meta.resolve('unpdf/pdfjs')), join(WEB_FOLDER, PDF_RENDERER));
      await buildServiceWorker(WEB_FOLDER, [MAP_WORKER]);
      await precompress(WEB_FOLDER);
    },
  });
}
