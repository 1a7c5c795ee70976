import { formatNaira, type Transaction } from '@aljihu/contracts';
import type { TFunction } from 'i18next';
import type { DateFormats } from '../../i18n/createDateFormats';
import { listSharedFields } from './receiptFields';
import { createTransactionText } from './useTransactionText';

/** The receipt as plain text. Unless the payment succeeded, a warning precedes the amount. */
export function formatReceiptText(
  transaction: Transaction,
  t: TFunction,
  dateFormats: DateFormats,
): string {
  const { status, amountKobo } = transaction;
  const fields = [
    {
      label: t('activity.fields.status'),
      value: createTransactionText(t).getStatusLabel(transaction),
    },
    { label: t('activity.fields.amount'), value: formatNaira(amountKobo) },
    ...listSharedFields(transaction, t, dateFormats),
  ];
  return [
    t('activity.share.heading'),
    ...(status === 'success'
      ? []
      : [t('activity.share.notProof').toUpperCase(), t(`activity.share.warnings.${status}`)]),
    '',
    // A line break in a note could otherwise imitate another field, such as the status.
    ...fields.map(({ label, value }) => `${label}: ${value.replace(/\s+/g, ' ')}`),
  ].join('\n');
}
