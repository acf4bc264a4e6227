import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import {
  choicesOfLink,
  type ListChoices,
  type OrderListParams,
} from '@/src/application/work-orders/list-choices';
import { useMay } from '../use-session';

export interface ListControls {
  choices: ListChoices;
  choose: (change: Partial<ListChoices>) => void;
  search: string;
  setSearch: (text: string) => void;
}

const NO_PARAMS = {
  scope: undefined,
  status: undefined,
  priority: undefined,
  due: undefined,
  assigneeId: undefined,
};

/** The tab's scope, filters and search. A link to the tab replaces all three. */
export function useListChoices(): ListControls {
  const usualScope = useMay('manage_work_order') ? 'team' : 'mine';
  const { scope, status, priority, due, assigneeId } = useLocalSearchParams<OrderListParams>();
  const [choices, setChoices] = useState(() =>
    choicesOfLink({ scope, status, priority, due, assigneeId }, usualScope),
  );
  const [search, setSearch] = useState('');

  useEffect(() => {
    const link = { scope, status, priority, due, assigneeId };
    if (!Object.values(link).some(Boolean)) return;
    setChoices(choicesOfLink(link, usualScope));
    setSearch('');
  }, [scope, status, priority, due, assigneeId, usualScope]);

  function choose(change: Partial<ListChoices>): void {
    setChoices((current) => ({ ...current, ...change }));
    // The link no longer describes the list, and must work again if it is followed again.
    router.setParams(NO_PARAMS);
  }
  return { choices, choose, search, setSearch };
}
