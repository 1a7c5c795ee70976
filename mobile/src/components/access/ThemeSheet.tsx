import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences, type ThemePreference } from '../../store/preferencesStore';
import { ListGroup, ListRow, Sheet } from '../ui';

interface ThemeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

const THEME_OPTIONS = [
  { theme: 'system', icon: 'phone-portrait-outline' },
  { theme: 'light', icon: 'sunny-outline' },
  { theme: 'dark', icon: 'moon-outline' },
] as const;

export function ThemeSheet({ isOpen, onClose }: ThemeSheetProps): ReactNode {
  const { t } = useTranslation();
  const currentTheme = usePreferences((preferences) => preferences.theme);
  const setTheme = usePreferences((preferences) => preferences.setTheme);

  function handleSelect(theme: ThemePreference): void {
    setTheme(theme);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('access.settings.theme')} onClose={onClose}>
      <ListGroup>
        {THEME_OPTIONS.map(({ theme, icon }) => (
          <ListRow
            key={theme}
            icon={icon}
            title={t(`access.themes.${theme}`)}
            isSelected={theme === currentTheme}
            onPress={() => handleSelect(theme)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
