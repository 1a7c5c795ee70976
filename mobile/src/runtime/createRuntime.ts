import type { i18n as I18n } from 'i18next';
import { createI18n } from '../i18n/createI18n';
import type { Platform } from '../platform/Platform';
import { createPersistedCache } from '../queries/persistedCache';
import { createApiClient, type ApiClient } from '../services/apiClient';
import { createDeviceKey, type DeviceKey } from '../services/deviceKey';
import { createDeviceStatusStore, type DeviceStatusStore } from '../store/deviceStatusStore';
import { createPreferencesStore, type PreferencesStore } from '../store/preferencesStore';
import { createSessionStore, type SessionStore } from '../store/sessionStore';

/** The services and stores of one running App. */
export interface Runtime {
  platform: Platform;
  api: ApiClient;
  deviceKey: DeviceKey;
  i18n: I18n;
  deviceStatusStore: DeviceStatusStore;
  preferencesStore: PreferencesStore;
  sessionStore: SessionStore;
}

export function createRuntime(platform: Platform): Runtime {
  const preferencesStore = createPreferencesStore(platform.cacheStorage);
  const i18n = createI18n(preferencesStore.getState().language);
  preferencesStore.subscribe(({ language }, previous) => {
    if (language !== previous.language) {
      void i18n.changeLanguage(language);
    }
  });

  const deviceKey = createDeviceKey(platform);
  const api = createApiClient({
    platform,
    deviceKey,
    getCancelLabel: () => i18n.t('common.cancel'),
    onSessionRejected: (reason) => sessionStore.getState().endSession(reason),
  });
  const sessionStore: SessionStore = createSessionStore({
    platform,
    api,
    deviceKey,
    persistedCache: createPersistedCache(platform),
  });
  const deviceStatusStore = createDeviceStatusStore();

  return { platform, api, deviceKey, i18n, deviceStatusStore, preferencesStore, sessionStore };
}
