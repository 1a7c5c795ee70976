import {
  formatCardLabel,
  formatNaira,
  formatPhoneNumber,
  getMoneyLocation,
  isRailCredit,
  type Payment,
  type Transaction,
  type TransactionType,
} from '@aljihu/contracts';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

type Payee = Pick<Payment, 'type' | 'target' | 'targetName' | 'provider'>;

interface TransactionText {
  getTypeLabel: (type: TransactionType) => string;
  /** Who was paid, or the type when nobody was. */
  getTitle: (payee: Payee) => string;
  getStatusLabel: (transaction: Transaction) => string;
  formatSource: (payment: Pick<Payment, 'sourceType' | 'card'>) => string;
  /** One sentence that says where the money is now. */
  describeMoneyLocation: (transaction: Transaction) => string;
  describeFailure: (transaction: Transaction) => string | null;
  /** Why it failed, if it did, and then where the money is. */
  describeOutcome: (transaction: Transaction) => string;
  describeRefund: (transaction: Transaction) => string | null;
}

export function createTransactionText(t: TFunction): TransactionText {
  function getTypeLabel(type: TransactionType): string {
    return t(`activity.types.${type}`);
  }

  function getTitle({ type, target, targetName, provider }: Payee): string {
    if (type === 'card_fee' || isRailCredit(type)) {
      return getTypeLabel(type);
    }
    const name = type === 'cable' || type === 'power' ? provider?.name : targetName;
    return name ?? formatPhoneNumber(target);
  }

  function describeMoneyLocation(transaction: Transaction): string {
    const { type, totalKobo } = transaction;
    const location = getMoneyLocation(transaction);
    const values = { amount: formatNaira(totalKobo), name: getTitle(transaction) };
    if (location === 'delivered' && isRailCredit(type)) {
      return t('activity.locations.rail_credited', values);
    }
    if (type === 'card_fee' && (location === 'delivered' || location === 'in_transit')) {
      return t(`activity.locations.card_fee_${location}`, values);
    }
    if (type === 'card_spend' && location === 'in_transit') {
      return t('activity.locations.held', values);
    }
    // The payee receives the amount without the fee.
    const isPayeeAmount = location === 'delivered' || location === 'in_transit';
    const amount = isPayeeAmount ? formatNaira(transaction.amountKobo) : values.amount;
    return t(`activity.locations.${location}`, { ...values, amount });
  }

  function describeFailure({ failureReason }: Transaction): string | null {
    return failureReason && t(`activity.failures.${failureReason}`);
  }

  return {
    getTypeLabel,
    getTitle,
    describeMoneyLocation,
    describeFailure,
    getStatusLabel: ({ status, isDelayed }) =>
      t(`activity.statuses.${isDelayed ? 'delayed' : status}`),
    formatSource: ({ sourceType, card }) =>
      card ? formatCardLabel(card) : t(`activity.sources.${sourceType}`),
    describeOutcome: (transaction) =>
      [describeFailure(transaction), describeMoneyLocation(transaction)].filter(Boolean).join(' '),
    describeRefund: ({ refund }) =>
      refund &&
      t(`activity.refunds.${refund.status === 'pending' ? 'pending' : refund.destination}`),
  };
}

export function useTransactionText(): TransactionText {
  const { t } = useTranslation();
  return useMemo(() => createTransactionText(t), [t]);
}
