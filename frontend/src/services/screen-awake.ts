import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { logged } from '@/src/application/log';
import { deviceSignals } from './device-signals';

/** Keeps the screen on until the function that it returns is called. */
export function keepScreenAwake(tag: string): () => void {
  const activate = (): void => void activateKeepAwakeAsync(tag).catch(logged('keep the screen on'));
  activate();
  // A browser gives the lock up whenever its tab is hidden.
  const stopListening = deviceSignals.onForeground(activate);
  return () => {
    stopListening();
    deactivateKeepAwake(tag).catch(logged('let the screen sleep'));
  };
}
