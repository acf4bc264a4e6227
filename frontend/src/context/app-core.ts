import { createContext, useContext } from 'react';
import { Dimensions } from 'react-native';
import { connectHttpApi } from '@/src/api/http-api';
import { openLog } from '@/src/application/log';
import { prepareFirstView } from '@/src/application/map/first-view';
import { persistedStore } from '@/src/application/persisted-store';
import { PositionTracker } from '@/src/application/position-tracker';
import { preferencesSchema, type PreferenceStore } from '@/src/application/preferences';
import { releaseLanguage, syncLanguage } from '@/src/application/session/language-sync';
import { SessionManager } from '@/src/application/session/session-manager';
import { applyLanguage } from '@/src/i18n/i18n';
import { cacheFiles } from '@/src/services/cache-files';
import { deviceSignals } from '@/src/services/device-signals';
import { gps } from '@/src/services/gps';
import { deviceStorage } from '@/src/services/key-value-store';
import { prepareOfflineStart } from '@/src/services/offline-start';
import { secretStore } from '@/src/services/secret-store';

/** What lives as long as the app does, whoever is signed in. */
export interface AppCore {
  preferences: PreferenceStore;
  sessions: SessionManager;
  position: PositionTracker;
}

function startAppCore(): AppCore {
  const preferences = persistedStore(deviceStorage, 'preferences', preferencesSchema);
  const sessions = new SessionManager(
    {
      connectApi: connectHttpApi,
      storage: deviceStorage,
      secrets: secretStore,
      cacheFiles,
      signals: deviceSignals,
    },
    (session) => prepareFirstView(session, Dimensions.get('window')),
  );
  prepareOfflineStart();
  applyLanguage(null);
  preferences.subscribe(({ language }) => applyLanguage(language));
  sessions.store.subscribe(({ session, refusal }, before) => {
    if (session === before.session) return;
    if (before.session) releaseLanguage(before.session, preferences, refusal !== null);
    if (session) syncLanguage(session, preferences);
  });
  void openLog(deviceStorage);
  void Promise.resolve(preferences.restore()).then(() => sessions.restore());
  const position = new PositionTracker(gps);
  deviceSignals.onForeground(() => position.resume());
  return { preferences, sessions, position };
}

/**
 * Android may rebuild every screen while the JavaScript lives on, as when the text size changes. So the
 * core is held outside React: a second one would mean two outboxes and two owners of one refresh token.
 */
export const runningApp: { core?: AppCore } = {};

export function openAppCore(): AppCore {
  return (runningApp.core ??= startAppCore());
}

export const AppCoreContext = createContext<AppCore | null>(null);

export function useAppCore(): AppCore {
  const core = useContext(AppCoreContext);
  if (!core) throw new Error('useAppCore needs the root layout above it');
  return core;
}
