import type { Language, Profile } from '@aljihu/contracts';
import { useRuntime } from '../runtime/useRuntime';
import { UNSAVED_LANGUAGE_STORAGE_KEY } from '../services/accessStorageKeys';
import { useUpdateProfile } from './profile';

interface AccountLanguage {
  /** Applies language at once, also offline, and saves it on the User record. */
  selectLanguage: (language: Language) => Promise<void>;
  /** Adopts the language of profile, unless this phone holds a choice that is not saved yet. */
  reconcileLanguage: (profile: Profile) => Promise<void>;
}

export function useAccountLanguage(): AccountLanguage {
  const { platform, preferencesStore, sessionStore } = useRuntime();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const { cacheStorage } = platform;

  async function saveDisplayedLanguage(): Promise<void> {
    const { language } = preferencesStore.getState();
    // After a failure the stored marker remains, and reconcileLanguage saves again.
    const profile = await updateProfile({ language }).catch(() => null);
    if (profile?.language === preferencesStore.getState().language) {
      await cacheStorage.removeItem(UNSAVED_LANGUAGE_STORAGE_KEY);
    }
  }

  return {
    async selectLanguage(language) {
      preferencesStore.getState().setLanguage(language);
      const { userId } = sessionStore.getState();
      if (userId !== null) {
        await cacheStorage.setItem(UNSAVED_LANGUAGE_STORAGE_KEY, userId);
        await saveDisplayedLanguage();
      }
    },
    async reconcileLanguage(profile) {
      if ((await cacheStorage.getItem(UNSAVED_LANGUAGE_STORAGE_KEY)) === profile.id) {
        await saveDisplayedLanguage();
      } else {
        preferencesStore.getState().setLanguage(profile.language);
      }
    },
  };
}
