import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

export const TYPING_PAUSE_MS = 250;

/** The text of a search box once the typing pauses. */
export function useDebounced<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  const settle = useMemo(() => debounce(setSettled, TYPING_PAUSE_MS), []);
  useEffect(() => {
    settle(value);
    return settle.cancel;
  }, [settle, value]);
  return settled;
}
