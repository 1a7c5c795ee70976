import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/usePlatform';
import { useIsAppActive } from '../../store/deviceStatusStore';
import { Notice } from './Notice';

interface SecretContentProps {
  children: ReactNode;
}

/** Blocks screen capture while mounted, and hides children while the app is not in front. */
export function SecretContent({ children }: SecretContentProps): ReactNode {
  const { t } = useTranslation();
  const { screenCapture } = usePlatform();
  const isAppActive = useIsAppActive();

  useEffect(() => screenCapture.blockCapture(), [screenCapture]);

  return isAppActive ? (
    children
  ) : (
    <Notice tone="neutral" icon="eye-off" message={t('common.secretHidden')} />
  );
}
