import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppCore } from '@/src/context/app-core';
import { SessionContext } from '@/src/context/session-context';
import { startSessionServices } from '@/src/context/session-services';
import { usePatrolRecording } from '@/src/hooks/patrol/use-patrol';
import { Banners } from './Banners';

function PatrolRecording(): null {
  usePatrolRecording();
  return null;
}

export function SignedInShell(): ReactNode {
  const session = useStore(useAppCore().sessions.store, (state) => state.session);

  useEffect(() => (session ? startSessionServices(session) : undefined), [session]);

  if (!session) return null;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <PatrolRecording />
        <Banners>
          {/* iOS 26 would go back on a swipe anywhere, taking the drags of maps and sliders. */}
          <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
        </Banners>
      </QueryClientProvider>
    </SessionContext>
  );
}
