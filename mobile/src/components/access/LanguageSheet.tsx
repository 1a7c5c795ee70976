import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../ui';
import { LanguageList } from './LanguageList';

interface LanguageSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function LanguageSheet({ isOpen, onClose }: LanguageSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('access.settings.language')} onClose={onClose}>
      <LanguageList onSelect={onClose} />
    </Sheet>
  );
}
