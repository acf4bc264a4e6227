import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppCore } from '@/src/context/app-core';
import { SessionContext } from '@/src/context/session-context';
import { SESSION_FEATURES } from '@/src/hooks/session-features';
import { Banners } from './Banners';

export function SignedInShell(): ReactNode {
  const session = useStore(useAppCore().sessions.store, (state) => state.session);

  useEffect(() => {
    const stops = session ? SESSION_FEATURES.map((start) => start(session)) : [];
    return () => stops.forEach((stop) => stop());
  }, [session]);

  if (!session) return null;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <Banners>
          {/* iOS 26 would go back on a swipe anywhere, taking the drags of maps and sliders. */}
          <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
        </Banners>
      </QueryClientProvider>
    </SessionContext>
  );
}
