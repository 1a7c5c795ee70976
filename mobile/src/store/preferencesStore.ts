import type { Language } from '@aljihu/contracts';
import { createStore, useStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../platform/Platform';
import { useRuntime } from '../runtime/useRuntime';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Choices that belong to this phone and outlast a session. */
interface Preferences {
  language: Language;
  theme: ThemePreference;
  isBalanceHidden: boolean;
  setLanguage: (language: Language) => void;
  setTheme: (theme: ThemePreference) => void;
  toggleBalanceHidden: () => void;
}

export type PreferencesStore = Mutate<StoreApi<Preferences>, [['zustand/persist', unknown]]>;

export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  return createStore<Preferences>()(
    persist(
      (set) => ({
        language: 'en',
        theme: 'system',
        isBalanceHidden: false,
        setLanguage: (language) => set({ language }),
        setTheme: (theme) => set({ theme }),
        toggleBalanceHidden: () =>
          set(({ isBalanceHidden }) => ({ isBalanceHidden: !isBalanceHidden })),
      }),
      { name: 'preferences', storage: createJSONStorage(() => storage), skipHydration: true },
    ),
  );
}

export function usePreferences<Selection>(
  selector: (preferences: Preferences) => Selection,
): Selection {
  return useStore(useRuntime().preferencesStore, selector);
}
