import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/usePlatform';
import { useToast } from './useToast';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const { showSuccess, showError } = useToast();
  return (text) => {
    clipboard.copyText(text).then(() => showSuccess(t('common.copied')), showError);
  };
}
