import { formatCardLabel, formatPayeeNumber, type DraftItem } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTransactionText } from '../activity/useTransactionText';
import { Amount, Column, DetailRow, Text } from '../ui';

interface DraftDetailsProps {
  payload: DraftItem['payload'];
  /** True for an expired or discarded draft. */
  isVoid: boolean;
}

export function DraftDetails({ payload, isVoid }: DraftDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatSource } = useTransactionText();

  if (payload.action === 'freeze') {
    return (
      <Column gap="sm">
        <Text variant="section">{formatCardLabel(payload.card)}</Text>
        {payload.card.nickname !== null && (
          <DetailRow label={t('assistant.draft.name')} value={payload.card.nickname} />
        )}
        <Text variant="detail" color="textSecondary">
          {t('assistant.draft.freezeScope')}
        </Text>
      </Column>
    );
  }

  const { amountKobo, payee, planName, card, request } = payload;
  const source = request.source
    ? formatSource({ sourceType: request.source.type, card })
    : t('assistant.draft.noSource');
  return (
    <Column gap="sm">
      <Amount
        amountKobo={amountKobo}
        color={isVoid ? 'textSecondary' : 'text'}
        style={isVoid && styles.voidAmount}
      />
      <DetailRow label={t('assistant.draft.target')} value={formatPayeeNumber(payee)} />
      {payee.name !== null && <DetailRow label={t('assistant.draft.name')} value={payee.name} />}
      {planName !== null && <DetailRow label={t('assistant.draft.plan')} value={planName} />}
      <DetailRow label={t('assistant.draft.source')} value={source} />
    </Column>
  );
}

const styles = StyleSheet.create({
  voidAmount: { textDecorationLine: 'line-through' },
});
