import type { DisputeEntry } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TransactionRow } from '../activity/TransactionRow';
import { IconButton, ListGroup, ListRow, Section, useCopyText } from '../ui';

export function CaseReport({ dispute, transaction }: DisputeEntry): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <Section title={t('support.case.report')}>
      <ListGroup>
        <TransactionRow transaction={transaction} />
        <ListRow title={t(`support.kinds.${dispute.kind}`)} subtitle={dispute.reason} />
        <ListRow
          title={dispute.reference}
          subtitle={t('support.case.reference')}
          trailing={
            <IconButton
              icon="copy-outline"
              label={t('support.case.copyReference')}
              onPress={() => copyText(dispute.reference)}
            />
          }
        />
      </ListGroup>
    </Section>
  );
}
