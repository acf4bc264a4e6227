import { useNavigation, useRoute } from 'expo-router';
import debounce from 'lodash.debounce';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { z } from 'zod';
import { filterFromParams, filterToParams } from '@/src/application/url-filter';
import { TYPING_PAUSE_MS } from './use-debounced';
import { useStable } from './use-stable';

export interface UrlFilter<Filter> {
  filter: Filter;
  /** Replaces the whole filter. */
  setFilter(filter: Filter): void;
  change(patch: Filter): void;
  /** For a `SearchField`. Its text becomes the filter's `q` once the typing pauses. */
  search: { value: string; onChangeText(text: string): void };
}

/** A list's filter, kept in its route so that links set it and Back restores it. */
export function useUrlFilter<Schema extends z.ZodObject>(
  schema: Schema,
): UrlFilter<z.infer<Schema>> {
  const navigation = useNavigation();
  const filter = useStable(filterFromParams(schema, useRoute().params ?? {}));
  const setFilter = (next: z.infer<Schema>): void =>
    navigation.setParams(filterToParams(schema, next) as never);

  const q = String(filter.q ?? '');
  const [text, setText] = useState(q);
  const searched = useRef(q);
  const searchFor = useEffectEvent((typed: string) => {
    searched.current = typed;
    if (typed !== q) setFilter({ ...filter, q: typed });
  });
  useEffect(() => {
    const searchSoon = debounce(() => searchFor(text.trim()), TYPING_PAUSE_MS);
    searchSoon();
    return searchSoon.cancel;
  }, [text]);
  // A link, or Clear, has replaced the search.
  useEffect(() => {
    if (q !== searched.current) setText((searched.current = q));
  }, [q]);

  return {
    filter,
    setFilter,
    change: (patch) => setFilter({ ...filter, ...patch }),
    search: { value: text, onChangeText: setText },
  };
}
