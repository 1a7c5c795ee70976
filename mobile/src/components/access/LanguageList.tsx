import { LANGUAGES, type Language } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/useLanguage';
import { useAccountLanguage } from '../../queries/accountLanguage';
import { ListGroup, ListRow } from '../ui';

interface LanguageListProps {
  onSelect?: () => void;
}

/** Each language is named in itself, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ha: 'Hausa',
  ig: 'Igbo',
  yo: 'Yorùbá',
};

export function LanguageList({ onSelect }: LanguageListProps): ReactNode {
  const currentLanguage = useLanguage();
  const { selectLanguage } = useAccountLanguage();

  function handleSelect(language: Language): void {
    void selectLanguage(language);
    onSelect?.();
  }

  return (
    <ListGroup>
      {LANGUAGES.map((language) => (
        <ListRow
          key={language}
          title={LANGUAGE_NAMES[language]}
          isSelected={language === currentLanguage}
          onPress={() => handleSelect(language)}
        />
      ))}
    </ListGroup>
  );
}
