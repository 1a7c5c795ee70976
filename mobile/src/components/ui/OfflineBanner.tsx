import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useIsOnline } from '../../store/deviceStatusStore';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './useTheme';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.pendingFill }]}
    >
      <Icon name="cloud-offline" color="pending" size={sizes.iconSmall} />
      <View style={styles.texts}>
        <Text variant="label" color="pending">
          {t('common.offline.title')}
        </Text>
        <Text variant="caption" color="pending">
          {t('common.offline.message')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
