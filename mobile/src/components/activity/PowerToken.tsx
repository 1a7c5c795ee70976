import { formatPowerToken, type Transaction } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button, Column, Notice, Row, Surface, Text, useCopyText, useTheme } from '../ui';
import { CheckAgainButton } from './CheckAgainButton';
import { listTokenFields } from './receiptFields';

interface PowerTokenProps {
  transaction: Transaction;
}

/** A prepaid meter's tokens, or "Token pending". It shows nothing for any other Transaction. */
export function PowerToken({ transaction }: PowerTokenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyText = useCopyText();
  const tokenFields = listTokenFields(transaction, t);

  if (transaction.isTokenPending) {
    return (
      <Column gap="sm">
        <Notice
          tone="pending"
          title={t('activity.token.pending')}
          message={t('activity.token.pendingMessage')}
        />
        <CheckAgainButton transaction={transaction} />
      </Column>
    );
  }
  if (tokenFields.length === 0) {
    return null;
  }
  return (
    <Surface style={{ backgroundColor: colors.successFill, borderColor: colors.success }}>
      {tokenFields.length > 1 && <Text variant="detail">{t('activity.token.enterInOrder')}</Text>}
      {tokenFields.map(({ label, value }) => (
        <View key={label}>
          <Row>
            <Text variant="label" color="textSecondary" style={styles.label}>
              {label}
            </Text>
            <Button
              label={t('common.copy')}
              accessibilityLabel={t('activity.receipt.copyField', { label })}
              variant="text"
              icon="copy-outline"
              isCompact
              onPress={() => copyText(value)}
              style={styles.copyButton}
            />
          </Row>
          <Text variant="token" selectable>
            {formatPowerToken(value)}
          </Text>
        </View>
      ))}
      {transaction.units !== null && (
        <Text variant="detail" color="textSecondary">
          {t('activity.token.units', { units: transaction.units })}
        </Text>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  copyButton: { marginTop: -spacing.md, marginRight: -spacing.md, marginBottom: -spacing.sm },
});
