import { useMemo } from 'react';
import { newId } from '@/src/services/new-id';

/** The same object for as long as the value is equal, so that it can be a dependency. */
export function useStable<Value>(value: Value): Value {
  const text = JSON.stringify(value);
  return useMemo(() => JSON.parse(text) as Value, [text]);
}

/** A new id for each content, so that sending the same request again after a lost reply doubles nothing. */
export function useRequestId(content: unknown): string {
  const text = JSON.stringify(content);
  return useMemo(() => text && newId(), [text]);
}
