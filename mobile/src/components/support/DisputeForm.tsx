import {
  formatCardLabel,
  formatNaira,
  type DisputeKind,
  type Transaction,
} from '@aljihu/contracts';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useCards } from '../../queries/cards';
import { useOpenDispute } from '../../queries/disputes';
import { TYPE_APPEARANCE } from '../activity/typeAppearance';
import { useTransactionText } from '../activity/useTransactionText';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Section,
  TextField,
} from '../ui';
import { useDisputeReason } from './useDisputeReason';

interface DisputeFormProps {
  transaction: Transaction;
  kind: DisputeKind;
  onOpened: (caseId: string) => void;
}

/** It compares labels, because a card that was removed and added again has a new id. */
function useIsCardRemoved({ card }: Transaction): boolean {
  const labels = useCards().data?.cards.map(formatCardLabel);
  return card !== null && labels !== undefined && !labels.includes(formatCardLabel(card));
}

export function DisputeForm({ transaction, kind, onOpened }: DisputeFormProps): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useTransactionText();
  const scrollRef = useRef<ScrollView>(null);
  const form = useDisputeReason(kind, transaction);
  const openDispute = useOpenDispute();
  const isCardRemoved = useIsCardRemoved(transaction);
  const cardToFreeze = kind === 'unauthorized' && !isCardRemoved ? transaction.card : null;

  function handleSubmit(): void {
    const reason = form.validateReason();
    if (reason === null) {
      scrollRef.current?.scrollToEnd();
      return;
    }
    openDispute.mutate(
      { transactionId: transaction.id, kind, reason },
      { onSuccess: ({ dispute }) => onOpened(dispute.id) },
    );
  }

  return (
    <Screen
      title={t(`support.kinds.${kind}`)}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorNotice error={openDispute.error} />
          <Button
            label={t(cardToFreeze ? 'support.form.submitAndFreeze' : 'support.form.submit')}
            requiresNetwork
            isLoading={openDispute.isPending}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          {...TYPE_APPEARANCE[transaction.type]}
          title={formatNaira(transaction.totalKobo)}
          subtitle={getTitle(transaction)}
        />
      </ListGroup>
      {cardToFreeze ? (
        <Notice
          icon="snow"
          title={t('support.form.freezeTitle', { card: formatCardLabel(cardToFreeze) })}
          message={t('support.form.freezeMessage')}
        />
      ) : (
        <Notice
          message={t(
            kind === 'unauthorized' ? 'support.form.noCardMessage' : 'support.form.traceMessage',
          )}
        />
      )}
      <Section title={t('support.form.question')}>
        <ListGroup>
          {form.presets.map((preset) => (
            <ListRow
              key={preset}
              title={t(`support.form.reasons.${preset}`)}
              isSelected={preset === form.selectedPreset}
              onPress={() => form.setSelectedPreset(preset)}
            />
          ))}
        </ListGroup>
      </Section>
      <TextField
        multiline
        label={t('support.form.details')}
        hint={t('support.form.detailsHint')}
        error={form.error}
        value={form.details}
        onChangeText={form.setDetails}
      />
      <DiscardGuard hasChanges={form.details.trim() !== ''} />
    </Screen>
  );
}
