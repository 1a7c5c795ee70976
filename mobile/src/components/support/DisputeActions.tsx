import { getDisputeKinds, type Transaction } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ListGroup, ListRow, Section } from '../ui';

interface DisputeActionsProps {
  transaction: Transaction;
}

const KIND_APPEARANCE = {
  unauthorized: { icon: 'alert-circle', tone: 'error' },
  not_delivered: { icon: 'help-circle', tone: 'pending' },
} as const;

/** A receipt's links to the dispute form, or to the case that the Transaction already has. */
export function DisputeActions({ transaction }: DisputeActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: transactionId, disputeId } = transaction;
  const kinds = getDisputeKinds(transaction);

  if (disputeId !== null) {
    return (
      <ListGroup>
        <ListRow
          icon="flag"
          tone="pending"
          title={t('support.actions.viewCase')}
          subtitle={t('support.actions.reported')}
          onPress={() => navigation.navigate('CaseStatus', { caseId: disputeId }, { pop: true })}
        />
      </ListGroup>
    );
  }
  if (kinds.length === 0) {
    return null;
  }
  return (
    <Section title={t('support.actions.title')}>
      <ListGroup>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            {...KIND_APPEARANCE[kind]}
            title={t(`support.kinds.${kind}`)}
            onPress={() => navigation.navigate('DisputeForm', { transactionId, kind })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
