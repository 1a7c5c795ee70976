import type { Dispute } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../../i18n/useDateFormats';
import { Section, Timeline } from '../ui';
import { CASE_APPEARANCE } from './caseAppearance';

export function CaseHistory({ history }: Pick<Dispute, 'history'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormats();
  const steps = history.map(({ status, message, createdAt }, index) => ({
    title: t(`support.events.${index === 0 ? 'reported' : status}`),
    time: formatDateTime(createdAt),
    tone: index === history.length - 1 ? CASE_APPEARANCE[status].tone : 'info',
    message,
  }));

  return (
    <Section title={t('support.case.history')}>
      <Timeline steps={steps} />
    </Section>
  );
}
