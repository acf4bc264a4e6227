import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { PatrolRecorder } from '@/src/application/patrol/patrol-recorder';
import { stopAll } from '@/src/application/stop-all';
import { useAppCore } from '@/src/context/app-core';
import { patrolRecorderOf } from '@/src/context/patrol';
import { keepScreenAwake } from '@/src/services/screen-awake';
import { useSession } from '../use-session';

export function usePatrolRecorder(): PatrolRecorder {
  return patrolRecorderOf(useSession());
}

export function useIsOnPatrol(): boolean {
  return useStore(usePatrolRecorder().store, ({ patrol }) => patrol?.endedAt === null);
}

/** During a patrol, on whichever screen: keeps the display on and hands each fix to the recorder. */
export function usePatrolRecording(): void {
  const { position } = useAppCore();
  const recorder = usePatrolRecorder();
  const isOnPatrol = useIsOnPatrol();
  useEffect(() => {
    if (!isOnPatrol) return;
    return stopAll(
      keepScreenAwake('patrol'),
      position.store.subscribe(({ fix }) => fix && void recorder.record(fix)),
      position.hold({ ask: true }),
    );
  }, [isOnPatrol, position, recorder]);
}
