import { formatNaira, isRailCredit, type Transaction } from '@aljihu/contracts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useAppNavigation } from '../../navigation/routes';
import { IconCircle, Row, Text, useIsLargeText, useTheme } from '../ui';
import { StatusBadge } from './StatusBadge';
import { TYPE_APPEARANCE } from './typeAppearance';
import { useTransactionText } from './useTransactionText';

interface TransactionRowProps {
  transaction: Transaction;
  /** Under a day header, the row shows its time instead of its date. */
  hasDayHeader?: boolean;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  hasDayHeader = false,
}: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { formatShortDate, formatTime } = useDateFormats();
  const text = useTransactionText();
  const isLargeText = useIsLargeText();

  const { id, type, status, totalKobo, createdAt, isTokenPending } = transaction;
  const title = text.getTitle(transaction);
  const typeLabel = text.getTypeLabel(type);
  const category = title === typeLabel ? text.formatSource(transaction) : typeLabel;
  const subtitle = `${category} · ${hasDayHeader ? formatTime(createdAt) : formatShortDate(createdAt)}`;
  const remark = isTokenPending ? t('activity.token.pending') : text.describeRefund(transaction);
  const isUnpaid = status === 'failed' || status === 'reversed';
  const isCredited = status === 'success' && isRailCredit(type);
  const amount = `${isCredited ? '+' : ''}${formatNaira(totalKobo)}`;

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={[title, amount, text.getStatusLabel(transaction), subtitle, remark]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Receipt', { transactionId: id })}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceSubtle }]}
    >
      <IconCircle {...TYPE_APPEARANCE[type]} />
      <View style={styles.fill}>
        <Row gap="sm" align="flex-start" style={styles.line}>
          <Text variant="bodyStrong" style={[styles.title, isLargeText && styles.fullWidth]}>
            {title}
          </Text>
          <Text
            variant="bodyStrong"
            color={isCredited ? 'success' : 'text'}
            style={isUnpaid && [styles.unpaid, { color: colors.textSecondary }]}
          >
            {amount}
          </Text>
        </Row>
        <Row gap="sm" justify="space-between" style={styles.line}>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
          {status !== 'success' && <StatusBadge transaction={transaction} />}
        </Row>
        {remark !== null && (
          <Text variant="caption" color={isTokenPending ? 'pending' : 'info'}>
            {remark}
          </Text>
        )}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1, gap: 2 },
  // Large text moves the amount and the badge to lines of their own.
  line: { flexWrap: 'wrap', rowGap: 2 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  fullWidth: { flexBasis: '100%' },
  unpaid: { textDecorationLine: 'line-through' },
});
