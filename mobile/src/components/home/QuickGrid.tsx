import { BILL_KINDS } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, type Tone } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import { TYPE_APPEARANCE } from '../activity/typeAppearance';
import {
  Icon,
  SpringPressable,
  Text,
  useIsLargeText,
  useTheme,
  useToneStyle,
  type IconName,
} from '../ui';

interface QuickGridProps {
  isScanPayEnabled: boolean;
}

interface TileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  /** A tile with a badge is disabled. */
  badge?: string;
  onPress: () => void;
}

function Tile({ label, icon, tone, badge, onPress }: TileProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const toneStyle = useToneStyle(tone);
  const flexBasis = useIsLargeText() ? '45%' : '30%';
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <SpringPressable
      accessibilityLabel={badge ? `${label}, ${badge}` : label}
      disabled={badge !== undefined}
      onPress={onPress}
      // Six saturated dark fills would outweigh the balance card.
      style={[styles.tile, toneStyle, colorScheme === 'dark' && surfaceStyle, { flexBasis }]}
    >
      <View style={[styles.icon, { backgroundColor: badge ? colors.divider : colors[tone] }]}>
        <Icon name={icon} color={badge ? 'textSecondary' : 'surface'} />
      </View>
      <Text variant="label" color={badge ? 'textSecondary' : 'text'} align="center">
        {label}
      </Text>
      {badge !== undefined && (
        <View style={[styles.badge, surfaceStyle]}>
          <Text variant="badge" color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
            {badge}
          </Text>
        </View>
      )}
    </SpringPressable>
  );
}

export function QuickGrid({ isScanPayEnabled }: QuickGridProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.grid}>
      <Tile
        label={t('payments.home.send')}
        {...TYPE_APPEARANCE.transfer}
        onPress={() => navigation.navigate('Send')}
      />
      {BILL_KINDS.map((kind) => (
        <Tile
          key={kind}
          label={t(`activity.types.${kind}`)}
          {...TYPE_APPEARANCE[kind]}
          onPress={() => navigation.navigate('Bill', { kind })}
        />
      ))}
      <Tile
        label={t('payments.scan.title')}
        icon="qr-code"
        tone={isScanPayEnabled ? TYPE_APPEARANCE.checkout.tone : 'neutral'}
        badge={isScanPayEnabled ? undefined : t('payments.home.comingSoon')}
        onPress={() => navigation.navigate('ScanPay')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
  icon: {
    width: sizes.rowIcon,
    height: sizes.rowIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    paddingHorizontal: spacing.sm - 2,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
});
