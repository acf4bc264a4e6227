import { distanceM, type LatLng } from '@road-inspect/domain';
import { inIdSet } from '../../application/network/source-id';
import type { Entry } from '../entries';
import type { SkippedRow } from '../faults';

/** A record under the same id but further away than this, and not of the same name, is another thing. */
const SAME_PLACE_M = 100;
export const DECIDED_IN_APP = 'differs from what was decided in the app, which is kept';

export interface Change<Content> extends Entry<Content> {
  /** Of the stored record. */
  id: string;
  /** Whether writing it takes many statements of its own. */
  isSlow?: boolean;
}

/** What an import will do. Each entry of the file is in one of the first four. */
export interface Plan<Content> {
  added: Entry<Content>[];
  changed: Change<Content>[];
  unchanged: number;
  skipped: SkippedRow[];
  idSet: number;
  /** The roads or assets that the file could be expected to have, and does not. */
  unmentioned: Unmentioned[];
}

export interface Unmentioned {
  id: string;
  label: string;
  /** Someone has vouched for it in the field, so no file retires it. */
  isEdited: boolean;
}

export interface Located {
  at: LatLng;
  name: string;
}

export function isSameThing(first: Located, second: Located): boolean {
  return (
    distanceM(first.at, second.at) <= SAME_PLACE_M ||
    (first.name !== '' && first.name === second.name)
  );
}

/** How a kind of record is found again. */
export interface KeyLookup<Content, Stored extends Located> {
  keyFor(keyInFile: string): string;
  find(keys: string[]): Promise<Map<string, Stored>> | Map<string, Stored>;
  nameOf(content: Content): string;
}

/** The keys of a file's entries under one set of ids, beside the records that have them now. */
export interface Comparison<Stored> {
  idSet: number;
  keys: string[];
  stored: Map<string, Stored>;
  agreeing: number;
  clashing: number;
}

async function compare<Content, Stored extends Located>(
  lookup: KeyLookup<Content, Stored>,
  entries: Entry<Content>[],
  idSet: number,
): Promise<Comparison<Stored>> {
  const keys = entries.map(({ key, hasId }) => lookup.keyFor(hasId ? inIdSet(idSet, key) : key));
  const stored = await lookup.find(keys);
  const comparison = { idSet, keys, stored, agreeing: 0, clashing: 0 };
  for (const [index, { hasId, at, content }] of entries.entries()) {
    const record = hasId ? stored.get(keys[index] ?? '') : undefined;
    if (record)
      comparison[
        isSameThing({ at, name: lookup.nameOf(content) }, record) ? 'agreeing' : 'clashing'
      ]++;
  }
  return comparison;
}

/**
 * Unrelated files often use the same ids: signs 1 to 900, then lamps 1 to 400. So ids are kept in
 * numbered sets, and a file takes the set whose records it agrees with, or else one where its ids are free.
 */
export async function chooseIdSet<Content, Stored extends Located>(
  lookup: KeyLookup<Content, Stored>,
  entries: Entry<Content>[],
  setCount: number,
): Promise<Comparison<Stored>> {
  let free: Comparison<Stored> | undefined;
  for (let idSet = 1; idSet <= setCount; idSet++) {
    const comparison = await compare(lookup, entries, idSet);
    if (comparison.agreeing > comparison.clashing) return comparison;
    if (comparison.clashing === 0) free ??= comparison;
  }
  return free ?? compare(lookup, entries, setCount + 1);
}

export function emptyPlan<Content>(idSet: number): Plan<Content> {
  return { added: [], changed: [], unchanged: 0, skipped: [], unmentioned: [], idSet };
}
