import type { Role } from '@road-inspect/domain';
import type { ConnectApi } from '@/src/api/api';
import type { Device } from '@/src/application/device';
import { SessionManager } from '@/src/application/session/session-manager';
import type { CacheFiles, FileFolder } from '@/src/services/file-folder';
import type { KeyValueStore } from '@/src/services/key-value-store';
import { FAKE_ADDRESS, FAKE_PASSWORD } from '../fake/fake-backend';

/** With Android's limits: 2 MB a value and 6 MB in all. */
export function memoryStore(): KeyValueStore & { values: Map<string, string> } {
  const values = new Map<string, string>();
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    async set(key, value) {
      const others = [...values].reduce(
        (sum, [held, text]) => sum + (held === key ? 0 : Buffer.byteLength(text)),
        0,
      );
      const bytes = Buffer.byteLength(value);
      if (bytes > 2e6 || others + bytes > 6e6) throw new Error('database or disk is full');
      values.set(key, value);
    },
    remove: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
  };
}

/** A download stores its own URL, and fails while `canDownload` says so. */
export function memoryCacheFiles(
  canDownload = () => true,
): CacheFiles & { files: Map<string, string> } {
  const files = new Map<string, string>();
  const folder = (folderName: string): FileFolder => {
    const prefix = `${folderName}/`;
    const writeText = async (name: string, text: string) => {
      files.set(prefix + name, text);
      return text.length;
    };
    return {
      list: async () =>
        [...files]
          .filter(([path]) => path.startsWith(prefix))
          .map(([path, text], savedAt) => ({
            name: path.slice(prefix.length),
            bytes: text.length,
            savedAt,
          })),
      readText: async (name) => files.get(prefix + name) ?? null,
      writeText,
      download: (name, url) =>
        canDownload() ? writeText(name, url) : Promise.reject(new Error('No connection')),
      uriOf: async (name) => (files.has(prefix + name) ? `file:///${prefix}${name}` : null),
      remove: async (name) => void files.delete(prefix + name),
    };
  };
  return { files, folder, clear: async () => files.clear() };
}

function signal() {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    fire: () => listeners.forEach((listener) => listener()),
  };
}

/** A phone with no screen. What it stores outlives `launch`, which stands for a kill and a restart. */
export function memoryPhone(connectApi: ConnectApi, serverAddress = FAKE_ADDRESS) {
  const [network, foreground] = [signal(), signal()];
  const device = {
    connectApi,
    storage: memoryStore(),
    secrets: memoryStore(),
    cacheFiles: memoryCacheFiles(),
    signals: { onNetworkChange: network.subscribe, onForeground: foreground.subscribe },
  } satisfies Device;
  const phone = {
    device,
    sessions: new SessionManager(device),
    changeNetwork: network.fire,
    comeToForeground: foreground.fire,
    get session() {
      return phone.sessions.store.getState().session;
    },
    async signIn(role: Role, email = `${role}@roads.test`) {
      await phone.sessions.signIn(serverAddress, { email, password: FAKE_PASSWORD });
      return phone.session!;
    },
    kill: async () => phone.session?.end(),
    async launch() {
      await phone.kill();
      phone.sessions = new SessionManager(device);
      await phone.sessions.restore();
      return phone.session;
    },
  };
  return phone;
}
