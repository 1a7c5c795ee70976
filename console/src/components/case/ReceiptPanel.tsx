import {
  formatCardLabel,
  formatNaira,
  formatPhoneNumber,
  formatPowerToken,
  getMoneyLocation,
  type Transaction,
} from '@aljihu/contracts';
import type { ReactElement } from 'react';
import { formatDateTime } from '../../text/formatTime';
import {
  MONEY_LOCATION_LABELS,
  PAYMENT_STATUS_BADGES,
  TARGET_LABELS,
  TRANSACTION_TYPE_LABELS,
} from '../../text/paymentLabels';
import { Badge } from '../ui/Badge';
import { DetailList } from '../ui/DetailList';
import { Panel } from '../ui/Panel';

function formatSource({ sourceType, card }: Transaction): string {
  if (!card) {
    return sourceType === 'points' ? 'Points' : 'Rail';
  }
  return sourceType === 'rail' ? `Rail, by ${formatCardLabel(card)}` : formatCardLabel(card);
}

export function ReceiptPanel({ transaction }: { transaction: Transaction }): ReactElement {
  const { type, token, keyChangeTokens, completedAt, cashbackPoints } = transaction;
  const targetLabel = TARGET_LABELS[type];

  return (
    <Panel title="Receipt" trailing={<Badge {...PAYMENT_STATUS_BADGES[transaction.status]} />}>
      <div>
        <p className="text-3xl font-extrabold tabular-nums">{formatNaira(transaction.totalKobo)}</p>
        <p className="text-slate-600">{MONEY_LOCATION_LABELS[getMoneyLocation(transaction)]}</p>
      </div>
      <DetailList
        details={{
          Type: TRANSACTION_TYPE_LABELS[type],
          'Paid to': transaction.targetName,
          [type === 'transfer' ? 'Bank' : 'Biller']: transaction.provider?.name,
          ...(targetLabel && { [targetLabel]: formatPhoneNumber(transaction.target) }),
          Plan: transaction.plan?.name,
          'Meter address': transaction.meter?.address,
          'Key-change tokens': keyChangeTokens.map(formatPowerToken).join(', then '),
          'Power token': transaction.isTokenPending ? 'Pending' : token && formatPowerToken(token),
          Units: transaction.units && `${transaction.units} kWh`,
          'Paid with': formatSource(transaction),
          Amount: formatNaira(transaction.amountKobo),
          Fee: formatNaira(transaction.feeKobo),
          'Cashback points':
            cashbackPoints > 0 && transaction.status === 'success' ? String(cashbackPoints) : null,
          Sender: transaction.senderName,
          Note: transaction.note,
          'Failure reason': transaction.failureReason?.replaceAll('_', ' '),
          Reference: transaction.reference,
          'Merchant reference': transaction.merchantReference,
          'NIP session ID': transaction.sessionId,
          Created: formatDateTime(transaction.createdAt),
          Completed: completedAt === null ? null : formatDateTime(completedAt),
        }}
      />
    </Panel>
  );
}
