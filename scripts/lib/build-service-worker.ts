import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { build } from 'esbuild';
import { FRONTEND } from './run';

const ALWAYS_KEPT = /\.(html|css|ttf|woff2|png|ico)$|\/maplibre-map-\w+\.js$/;

/** Keeps the page, its pictures and fonts, the map and the scripts that it starts with. Other code loaded on demand needs a connection. */
export async function buildServiceWorker(webFolder: string, workers: string[]): Promise<void> {
  const read = (path: string): Buffer => readFileSync(join(webFolder, path));
  const page = read('index.html').toString();
  const files = readdirSync(webFolder, { recursive: true, encoding: 'utf8' })
    .map((name) => name.replaceAll(sep, '/'))
    .filter((name) => ALWAYS_KEPT.test(name) || page.includes(`src="/${name}"`))
    .concat(workers)
    .map((name) => ({
      url: `/${name}`,
      revision: createHash('sha256').update(read(name)).digest('hex'),
    }));
  await build({
    entryPoints: [join(FRONTEND, 'service-worker/service-worker.ts')],
    outdir: webFolder,
    bundle: true,
    minify: true,
    define: { FILES: JSON.stringify(files) },
  });
}
