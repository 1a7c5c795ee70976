import type { Balances } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, typography } from '../../constants/theme';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useAppNavigation } from '../../navigation/routes';
import { usePreferences } from '../../store/preferencesStore';
import {
  Amount,
  Button,
  GradientSurface,
  Icon,
  IconButton,
  PocketStitching,
  Row,
  SpringPressable,
  Text,
  useTheme,
} from '../ui';

interface BalanceCardProps {
  balances: Balances;
  /** When balances were loaded, if they could not be refreshed since. */
  cachedAt: number | null;
}

const HIDDEN_AMOUNT = '₦ • • • • • •';

export function BalanceCard({ balances, cachedAt }: BalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { formatDateTime } = useDateFormats();
  const isHidden = usePreferences((preferences) => preferences.isBalanceHidden);
  const toggleHidden = usePreferences((preferences) => preferences.toggleBalanceHidden);
  const pointsLabel = t('payments.points.count', { count: balances.points });

  return (
    <GradientSurface>
      <PocketStitching />
      <Row gap="xs">
        <Text variant="label" color="onNavySecondary" style={styles.shrink}>
          {t('payments.home.balance')}
        </Text>
        <View style={styles.toggle}>
          <IconButton
            icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
            color="onNavySecondary"
            label={t(isHidden ? 'payments.home.showBalance' : 'payments.home.hideBalance')}
            onPress={toggleHidden}
          />
        </View>
      </Row>
      {isHidden ? (
        <Text variant="amount" color="onNavy" numberOfLines={1} adjustsFontSizeToFit aria-hidden>
          {HIDDEN_AMOUNT}
        </Text>
      ) : (
        <Amount amountKobo={balances.railKobo} color="onNavy" />
      )}
      <View style={styles.cachedAt}>
        {cachedAt !== null && (
          <Text variant="caption" color="onNavySecondary">
            {t('payments.home.cachedAt', { time: formatDateTime(cachedAt) })}
          </Text>
        )}
      </View>
      <Row gap="sm" align="stretch" style={styles.actions}>
        <Button
          label={t('payments.topUp.title')}
          variant="onNavy"
          icon="add"
          isCompact
          style={styles.action}
          onPress={() => navigation.navigate('TopUp')}
        />
        <SpringPressable
          accessibilityLabel={pointsLabel}
          onPress={() => navigation.navigate('Points')}
          style={[styles.action, styles.points, { backgroundColor: colors.navyOverlay }]}
        >
          <Icon name="gift" color="onNavyAccent" size={sizes.iconSmall} />
          <Text variant="label" color="onNavy" style={styles.shrink}>
            {pointsLabel}
          </Text>
        </SpringPressable>
      </Row>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  toggle: { marginVertical: -spacing.md, marginLeft: -spacing.xs },
  // The line keeps its height, so the tiles do not move when a refresh completes.
  cachedAt: { minHeight: typography.caption.lineHeight, marginBottom: spacing.sm },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
  points: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
