import { may, type Account, type Action } from '@road-inspect/domain';
import { useContext } from 'react';
import { useStore } from 'zustand';
import type { Api } from '@/src/api/api';
import type { ConnectionState } from '@/src/application/live/connection';
import type { Session } from '@/src/application/session/session';
import { SessionContext } from '@/src/context/session-context';

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession is for signed-in screens');
  return session;
}

export function useApi(): Api {
  return useSession().api;
}

export function useAccount(): Account {
  return useStore(useSession().account);
}

export function useMay(action: Action): boolean {
  return useStore(useSession().account, ({ user }) => may(user.role, action));
}

export function useOnline(): boolean {
  return useStore(useSession().connection.store, ({ online }) => online);
}

export function useLiveState(): ConnectionState['live'] {
  return useStore(useSession().connection.store, ({ live }) => live);
}
