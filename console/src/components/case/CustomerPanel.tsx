import {
  formatCardLabel,
  formatNaira,
  formatPhoneNumber,
  type Card,
  type CaseCustomer,
} from '@aljihu/contracts';
import type { ReactElement } from 'react';
import { formatDateTime } from '../../text/formatTime';
import { DetailList } from '../ui/DetailList';
import { Panel } from '../ui/Panel';

const LANGUAGE_LABELS = { en: 'English', ha: 'Hausa', ig: 'Igbo', yo: 'Yoruba' };
const KYC_LABELS = {
  none: 'Not verified',
  pending: 'Pending',
  verified: 'Verified',
  failed: 'Failed',
};
const RECOVERY_LABELS = {
  none: 'Not set up',
  contact: 'Trusted contact',
  phrase: 'Recovery phrase',
};

interface CustomerPanelProps {
  customer: CaseCustomer;
  card: Card | null;
}

function describeCardState({ frozen, openDisputeIds }: Card): string {
  const disputeCount = openDisputeIds.length;
  if (disputeCount > 0) {
    return `Frozen by ${disputeCount} open ${disputeCount === 1 ? 'dispute' : 'disputes'}`;
  }
  return frozen ? 'Frozen; the customer can unfreeze it' : 'Active';
}

export function CustomerPanel({ customer, card }: CustomerPanelProps): ReactElement {
  return (
    <Panel title="Customer">
      <DetailList
        details={{
          Name: customer.name ?? 'Not given',
          Phone: formatPhoneNumber(customer.phone),
          Language: LANGUAGE_LABELS[customer.language],
          Identity: KYC_LABELS[customer.kycStatus],
          Recovery: RECOVERY_LABELS[customer.recoveryMethod],
          'Rail balance': formatNaira(customer.railKobo),
          Joined: formatDateTime(customer.createdAt),
          ...(card && { [formatCardLabel(card)]: describeCardState(card) }),
        }}
      />
    </Panel>
  );
}
