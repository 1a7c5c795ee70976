import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { ThemeContext } from '../components/ui/useTheme';
import { themes } from '../constants/theme';
import { PlatformContext } from '../platform/usePlatform';
import type { Runtime } from './createRuntime';
import { RuntimeContext } from './useRuntime';

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Gives children the platform, services, stores, translations and theme. */
export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useStore(runtime.preferencesStore, (preferences) => preferences.theme);
  return (
    <PlatformContext value={runtime.platform}>
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={runtime.i18n}>
          <ThemeContext value={themes[preference === 'system' ? systemScheme : preference]}>
            {children}
          </ThemeContext>
        </I18nextProvider>
      </RuntimeContext>
    </PlatformContext>
  );
}
