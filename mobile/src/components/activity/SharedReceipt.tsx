import type { Transaction } from '@aljihu/contracts';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, themes } from '../../constants/theme';
import { useDateFormats } from '../../i18n/useDateFormats';
import { Amount, Column, DetailRow, Divider, Notice, Row, Text, Wordmark } from '../ui';
import { ThemeContext } from '../ui/useTheme';
import { listSharedFields } from './receiptFields';
import { StatusBadge } from './StatusBadge';

interface SharedReceiptProps {
  transaction: Transaction;
  ref: Ref<View>;
}

/** The picture that is sent as proof of payment. It is light in both themes. */
export function SharedReceipt({ transaction, ref }: SharedReceiptProps): ReactNode {
  const { t } = useTranslation();
  const dateFormats = useDateFormats();
  const { status, amountKobo } = transaction;
  return (
    <ThemeContext value={themes.light}>
      <View ref={ref} collapsable={false} style={styles.page}>
        <Row justify="space-between" style={styles.header}>
          <Wordmark color="onNavy" size={sizes.iconLarge} />
          <Text variant="label" color="onNavySecondary">
            {t('activity.receipt.title')}
          </Text>
        </Row>
        <Column style={styles.body}>
          {status !== 'success' && (
            <Notice
              tone={status === 'pending' ? 'pending' : 'error'}
              title={t('activity.share.notProof')}
              message={t(`activity.share.warnings.${status}`)}
            />
          )}
          <Column gap="xs" align="center">
            <Amount
              amountKobo={amountKobo}
              color={status === 'success' ? 'text' : 'textSecondary'}
            />
            <StatusBadge transaction={transaction} />
          </Column>
          <Divider />
          {listSharedFields(transaction, t, dateFormats).map((field) => (
            <DetailRow key={field.label} {...field} />
          ))}
        </Column>
      </View>
    </ThemeContext>
  );
}

const { colors } = themes.light;

const styles = StyleSheet.create({
  page: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  header: { padding: spacing.lg, backgroundColor: colors.navy },
  body: { padding: spacing.lg },
});
