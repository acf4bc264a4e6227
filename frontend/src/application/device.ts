import type { ConnectApi } from '@/src/api/api';
import type { DeviceSignals } from '@/src/services/device-signals';
import type { CacheFiles } from '@/src/services/file-folder';
import type { KeyValueStore } from '@/src/services/key-value-store';
import type { SecretStore } from '@/src/services/secret-store';

/** The outside world, as a session needs it. */
export interface Device {
  connectApi: ConnectApi;
  storage: KeyValueStore;
  secrets: SecretStore;
  cacheFiles: CacheFiles;
  signals: DeviceSignals;
}
