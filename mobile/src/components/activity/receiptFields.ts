import {
  formatNaira,
  formatPhoneNumber,
  formatPowerToken,
  type Transaction,
  type TransactionType,
} from '@aljihu/contracts';
import type { TFunction } from 'i18next';
import type { DateFormats } from '../../i18n/createDateFormats';
import type activityTranslations from '../../i18n/locales/en/activity.json';
import { createTransactionText } from './useTransactionText';

export interface ReceiptField {
  label: string;
  value: string;
}

type FieldName = keyof typeof activityTranslations.fields;
/** An entry without a name or a value does not apply to the Transaction. */
type FieldEntry = [name: FieldName | undefined, value: string | false | null | undefined];

const PAYEE_FIELD_NAMES: Partial<Record<TransactionType, { name: FieldName; target?: FieldName }>> =
  {
    transfer: { name: 'recipient', target: 'accountNumber' },
    airtime: { name: 'customer', target: 'phoneNumber' },
    data: { name: 'customer', target: 'phoneNumber' },
    cable: { name: 'customer', target: 'smartcardNumber' },
    power: { name: 'customer', target: 'meterNumber' },
    checkout: { name: 'merchant' },
    card_spend: { name: 'merchant' },
  };

function translateFields(entries: FieldEntry[], t: TFunction): ReceiptField[] {
  return entries.flatMap(([name, value]) =>
    name && value ? [{ label: t(`activity.fields.${name}`), value }] : [],
  );
}

/** Who was paid, for what, and when. */
export function listPayeeFields(
  transaction: Transaction,
  t: TFunction,
  { formatDateTime }: DateFormats,
): ReceiptField[] {
  const { type, meter } = transaction;
  const fieldNames = PAYEE_FIELD_NAMES[type];
  return translateFields(
    [
      ['type', createTransactionText(t).getTypeLabel(type)],
      [fieldNames?.name, transaction.targetName],
      [type === 'transfer' ? 'bank' : 'biller', transaction.provider?.name],
      [fieldNames?.target, formatPhoneNumber(transaction.target)],
      ['plan', transaction.plan?.name],
      ['meterType', meter && t(`activity.meterTypes.${meter.type}`)],
      ['address', meter?.address],
      ['merchantReference', transaction.merchantReference],
      ['sender', transaction.senderName],
      ['note', transaction.note],
      ['date', formatDateTime(transaction.createdAt)],
    ],
    t,
  );
}

/** How the user paid. These fields are private, so a shared receipt has none of them. */
export function listFundingFields(transaction: Transaction, t: TFunction): ReceiptField[] {
  const { status, cashbackPoints, redeemedPoints } = transaction;
  const text = createTransactionText(t);
  const hasCashback = status === 'success' && cashbackPoints > 0;
  return translateFields(
    [
      ['source', text.formatSource(transaction)],
      ['cardNickname', transaction.card?.nickname],
      ['redeemedPoints', redeemedPoints > 0 && String(redeemedPoints)],
      ['cashbackPoints', hasCashback && String(cashbackPoints)],
      ['refund', text.describeRefund(transaction)],
      ['amount', formatNaira(transaction.amountKobo)],
      ['fee', formatNaira(transaction.feeKobo)],
    ],
    t,
  );
}

export function listReferenceFields(
  { reference, sessionId }: Transaction,
  t: TFunction,
): ReceiptField[] {
  return translateFields(
    [
      ['reference', reference],
      ['sessionId', sessionId],
    ],
    t,
  );
}

/** A prepaid meter's tokens, ungrouped, in the order in which they must be entered. */
export function listTokenFields(
  { keyChangeTokens, token }: Transaction,
  t: TFunction,
): ReceiptField[] {
  return [
    ...keyChangeTokens.map((value, index) => ({
      label: t('activity.token.keyChange', { number: index + 1 }),
      value,
    })),
    ...translateFields([['token', token]], t),
  ];
}

export function listSharedFields(
  transaction: Transaction,
  t: TFunction,
  dateFormats: DateFormats,
): ReceiptField[] {
  const { isTokenPending, units } = transaction;
  return [
    ...listPayeeFields(transaction, t, dateFormats),
    ...listTokenFields(transaction, t).map(({ label, value }) => ({
      label,
      value: formatPowerToken(value),
    })),
    ...translateFields(
      [
        ['token', isTokenPending && t('activity.token.pending')],
        ['units', units],
      ],
      t,
    ),
    ...listReferenceFields(transaction, t),
  ];
}
