import type { DisputeEntry } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TransactionRow } from '../activity/TransactionRow';
import { CopyRow, ListGroup, ListRow, Section } from '../ui';

export function CaseReport({ dispute, transaction }: DisputeEntry): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('support.case.report')}>
      <ListGroup>
        <TransactionRow transaction={transaction} />
        <ListRow title={t(`support.kinds.${dispute.kind}`)} subtitle={dispute.reason} />
        <CopyRow
          label={t('support.case.reference')}
          value={dispute.reference}
          actionLabel={t('support.case.copyReference')}
        />
      </ListGroup>
    </Section>
  );
}
