import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { build } from 'esbuild';
import { FRONTEND } from './run';

const APP_FILE = /\.(html|m?js|css|ttf|png|ico)$/;
/** The 3D, PDF and video code is large, loads only when opened, and has nothing to show offline. */
const ONLINE_ONLY = /(scan|mesh|pdf|hls|stream|video)[^/]*\.m?js$/i;

export async function buildServiceWorker(webFolder: string): Promise<void> {
  const files = readdirSync(webFolder, { recursive: true, encoding: 'utf8' })
    .map((name) => `/${name.replaceAll(sep, '/')}`)
    .filter((path) => APP_FILE.test(path) && !ONLINE_ONLY.test(path));
  const hash = createHash('sha256');
  for (const path of files) hash.update(readFileSync(join(webFolder, path)));
  await build({
    entryPoints: [join(FRONTEND, 'service-worker/service-worker.ts')],
    outdir: webFolder,
    bundle: true,
    minify: true,
    define: { BUILD: JSON.stringify({ id: hash.digest('hex').slice(0, 16), files }) },
  });
}
