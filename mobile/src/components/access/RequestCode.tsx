import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { GradientSurface, Text } from '../ui';

interface RequestCodeProps {
  requestCode: string;
  children?: ReactNode;
}

/** The request ID, drawn the same on the new device and on the one that approves it. */
export function RequestCode({ requestCode, children }: RequestCodeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <GradientSurface style={styles.surface}>
      <Text variant="label" color="onNavySecondary">
        {t('access.approval.requestId')}
      </Text>
      <Text variant="title" color="onNavy" align="center" selectable style={styles.code}>
        {requestCode}
      </Text>
      {children}
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  surface: { alignItems: 'center', gap: spacing.xs },
  code: { letterSpacing: 2 },
});
