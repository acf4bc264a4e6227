import { reloadAppAsync } from 'expo';

/** Makes every native module anew, and starts the JavaScript again. */
export const restartApp = (): Promise<void> => reloadAppAsync();
