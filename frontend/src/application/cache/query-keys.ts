import type { Page } from '@road-inspect/domain';
import type { DataTag, InfiniteData, QueryKey } from '@tanstack/react-query';

/** When the phone runs out of room, the oldest `recent` queries go first, and `essential` ones last. */
export type Stored = 'recent' | 'essential' | null;

export interface KeyFactory<Data, Args extends unknown[] = []> {
  (...args: Args): DataTag<QueryKey, Data>;
  /** Matches every key of this factory. */
  all: QueryKey;
}

const storedByName = new Map<unknown, (...args: never) => Stored>();

/** The keys of one kind of query, typed with its data. It is kept on the phone only if `stored` says so. */
export function defineKey<Data, Args extends unknown[] = []>(
  name: string,
  stored: Stored | ((...args: Args) => Stored) = null,
): KeyFactory<Data, Args> {
  storedByName.set(name, typeof stored === 'function' ? stored : () => stored);
  const keyOf = (...args: Args) => [name, ...args] as QueryKey as DataTag<QueryKey, Data>;
  return Object.assign(keyOf, { all: [name] });
}

export function storageOf([name, ...args]: QueryKey): Stored {
  return storedByName.get(name)?.(...(args as never)) ?? null;
}

export type Pages<Reply> = InfiniteData<Reply, string | undefined>;

/** The options that every paged query of the API shares. */
export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: Page<unknown>): string | undefined => nextCursor ?? undefined,
};
