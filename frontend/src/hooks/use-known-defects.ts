import type { Defect } from '@road-inspect/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { defectCacheOf } from '@/src/application/defects/defect-cache';
import { useSession } from './use-session';

/** Reads every defect on the phone. It is a new function once saved areas have been read or changed. */
export function useKnownDefects(): () => Map<string, Defect> {
  const cache = defectCacheOf(useSession());
  const saved = useStore(cache.saved);
  return useMemo(() => () => cache.known(saved), [cache, saved]);
}
