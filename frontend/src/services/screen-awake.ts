import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { logged } from '@/src/application/log';
import { deviceSignals } from './device-signals';

/** Keeps the screen on until the function that it returns is called. */
export function keepScreenAwake(tag: string): () => void {
  async function renew(): Promise<void> {
    // Android flags its window only for the first tag, and a tag outlives a destroyed activity.
    if (Platform.OS === 'android') await deactivateKeepAwake(tag);
    if (isWanted) await activateKeepAwakeAsync(tag);
  }
  let isWanted = true;
  const activate = (): void => void renew().catch(logged('keep the screen on'));
  activate();
  // A browser gives the lock up whenever its tab is hidden.
  const stopListening = deviceSignals.onForeground(activate);
  return () => {
    isWanted = false;
    stopListening();
    deactivateKeepAwake(tag).catch(logged('let the screen sleep'));
  };
}
