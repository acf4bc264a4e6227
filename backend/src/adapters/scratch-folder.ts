import { rmSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { hasExited } from './processes';

const PREFIX = 'road-inspect-unfinished-';
const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const WHOLE = { recursive: true, force: true };

/** A process that was killed outright could not remove its own. */
async function removeAbandoned(parent: string): Promise<void> {
  for (const name of await readdir(parent)) {
    if (!name.startsWith(PREFIX)) continue;
    const pid = Number.parseInt(name.slice(PREFIX.length));
    // In a container, each run may get the same process id.
    if (pid === process.pid || hasExited(pid)) await rm(join(parent, name), WHOLE);
  }
}

/** A private folder in `parent` that goes when the work ends or is interrupted. One at a time in a process. */
export async function inScratchFolder<Result>(
  parent: string,
  work: (scratch: string) => Promise<Result>,
): Promise<Result> {
  await removeAbandoned(parent);
  const scratch = await mkdtemp(join(parent, `${PREFIX}${process.pid}-`));
  const removeAndDie = (signal: NodeJS.Signals): void => {
    rmSync(scratch, WHOLE);
    process.kill(process.pid, signal);
  };
  for (const signal of SIGNALS) process.once(signal, removeAndDie);
  try {
    return await work(scratch);
  } finally {
    await rm(scratch, WHOLE);
    for (const signal of SIGNALS) process.off(signal, removeAndDie);
  }
}
