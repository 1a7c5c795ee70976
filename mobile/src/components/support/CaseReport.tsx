import type { DisputeEntry } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TransactionRow } from '../activity/TransactionRow';
import { Icon, ListGroup, ListRow, Section, useCopyText } from '../ui';

export function CaseReport({ dispute, transaction }: DisputeEntry): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <Section title={t('support.case.report')}>
      <ListGroup>
        <TransactionRow transaction={transaction} />
        <ListRow title={t(`support.kinds.${dispute.kind}`)} subtitle={dispute.reason} />
        <ListRow
          title={t('support.case.reference')}
          subtitle={dispute.reference}
          accessibilityLabel={[t('support.case.copyReference'), dispute.reference].join(', ')}
          trailing={<Icon name="copy-outline" color="accent" />}
          onPress={() => copyText(dispute.reference)}
        />
      </ListGroup>
    </Section>
  );
}
