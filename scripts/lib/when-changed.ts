import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './run';

export interface BuildStep {
  name: string;
  /** Files and folders, from the repository's root. */
  inputs: string[];
  /** Anything else that changes the output. */
  settings?: string;
  output: string;
  build(): Promise<void>;
}

function filesIn(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

export async function buildWhenChanged({
  name,
  inputs,
  settings = '',
  output,
  build,
}: BuildStep): Promise<void> {
  const hash = createHash('sha256').update(settings);
  for (const file of inputs.flatMap((input) => filesIn(join(ROOT, input))))
    hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  const stamp = join(ROOT, '.cache', `${name.replaceAll(' ', '-')}.built`);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint)
    return;

  console.error(`Building the ${name}…`);
  rmSync(stamp, { force: true });
  await build();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, fingerprint);
}
