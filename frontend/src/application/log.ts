import { isProblem } from '@road-inspect/domain';
import { z } from 'zod';
import type { KeyValueStore } from '@/src/services/key-value-store';
import { readStored } from './stored-json';
import { Unreachable } from './unreachable';

const KEY = 'log';
const MAX_ENTRIES = 200;
const MAX_ENTRY_LENGTH = 1000;
/** Tokens and keys are long runs of these characters, and a signed URL's secret is its query. */
const SECRETS = /[\w-]{40,}|eyJ[\w.-]+|Bearer \S+|\?\S+=\S+/g;

let entries: string[] = [];
let storage: KeyValueStore | undefined;

function append(lines: string[]): void {
  entries = lines.slice(-MAX_ENTRIES);
  // Logging this failure would only cause another.
  void Promise.allSettled([storage?.set(KEY, JSON.stringify(entries))]);
}

/** Joins what earlier runs logged to this run's entries, and stores each new one. */
export async function openLog(store: KeyValueStore): Promise<void> {
  const earlier = await readStored(store.get(KEY), z.array(z.string()));
  storage = store;
  append([...(earlier ?? []), ...entries]);
}

/** Being offline is ordinary, and would push the real faults out, so it is not logged. */
export function logError(task: string, error: unknown): void {
  if (error instanceof Unreachable) return;
  const frames = error instanceof Error ? (error.stack ?? '').split('\n').slice(1, 6) : [];
  const cause = isProblem(error)
    ? `${error.status} ${error.code}`
    : [String(error), ...frames].join('\n');
  const entry = `${new Date().toISOString()} ${task}: ${cause}`.replace(SECRETS, '[hidden]');
  append([...entries, entry.slice(0, MAX_ENTRY_LENGTH)]);
}

/** A `catch` handler for a failure that the app can carry on from, with `fallback` as the result. */
export function logged(task: string): (error: unknown) => undefined;
export function logged<const Fallback>(
  task: string,
  fallback: Fallback,
): (error: unknown) => Fallback;
export function logged(task: string, fallback?: unknown): (error: unknown) => unknown {
  return (error) => {
    logError(task, error);
    return fallback;
  };
}

export function readLog(): string {
  return entries.join('\n');
}
