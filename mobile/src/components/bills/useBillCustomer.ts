import {
  findLikelyNetwork,
  formatPhoneNumber,
  parseCustomerId,
  parsePhoneNumber,
  type BillKind,
  type Customer,
  type RepeatChip,
} from '@aljihu/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../queries/billers';
import { useHasTypingPaused } from '../payments/useHasTypingPaused';

interface CustomerFields {
  text: string;
  chosenBillerSlug: string | null;
}

/** Who a bill is for: the biller, and the phone, smartcard or meter number. */
export interface BillCustomer {
  isPhoneBill: boolean;
  text: string;
  error: string | null;
  customerId: string | null;
  billerSlug: string | null;
  /** The biller's record of a smartcard or meter. Null while there is nothing to look up. */
  lookup: UseQueryResult<Customer> | null;
  changeText: (text: string) => void;
  selectBiller: (billerSlug: string | null) => void;
  /** For a number from contacts, whose prefix then preselects the network. */
  selectNumber: (text: string) => void;
  selectPurchase: (purchase: RepeatChip) => void;
}

function parseCustomerText(
  text: string,
  isPhoneBill: boolean,
  t: TFunction,
): Pick<BillCustomer, 'customerId' | 'error'> {
  if (isPhoneBill) {
    const result = parsePhoneNumber(text);
    return result.ok
      ? { customerId: result.value, error: null }
      : { customerId: null, error: t(`common.reasons.${result.reason}`) };
  }
  const result = parseCustomerId(text);
  return result.ok
    ? { customerId: result.value, error: null }
    : { customerId: null, error: t(`payments.bill.reasons.${result.reason}`) };
}

export function useBillCustomer(kind: BillKind): BillCustomer {
  const { t } = useTranslation();
  const [{ text, chosenBillerSlug }, setFields] = useState<CustomerFields>({
    text: '',
    chosenBillerSlug: null,
  });
  const [purchase, setPurchase] = useState<RepeatChip | null>(null);
  const hasPaused = useHasTypingPaused(text);
  const isPhoneBill = kind === 'airtime' || kind === 'data';
  const { customerId, error } = parseCustomerText(text, isPhoneBill, t);

  // A ported number's last purchase knows its network better than its prefix does.
  const purchaseSlug = purchase?.target === customerId ? purchase.provider.id : null;
  const prefixSlug = isPhoneBill && customerId ? findLikelyNetwork(customerId) : null;
  const billerSlug = chosenBillerSlug ?? purchaseSlug ?? prefixSlug;

  // Customer ids vary in length, so only a pause shows that a typed one is complete.
  const isComplete = hasPaused || purchaseSlug !== null;
  const lookupInput =
    !isPhoneBill && isComplete && billerSlug && customerId ? { billerSlug, customerId } : null;
  const lookup = useCustomer(lookupInput);

  const selectBiller = useCallback(
    (slug: string | null) => setFields((fields) => ({ ...fields, chosenBillerSlug: slug })),
    [],
  );
  const selectNumber = useCallback(
    (text: string) => setFields({ text, chosenBillerSlug: null }),
    [],
  );
  const selectPurchase = useCallback(
    (purchase: RepeatChip) => {
      setPurchase(purchase);
      selectNumber(formatPhoneNumber(purchase.target));
    },
    [selectNumber],
  );

  return {
    isPhoneBill,
    text,
    error: hasPaused ? error : null,
    customerId,
    billerSlug,
    lookup: lookupInput && lookup,
    changeText: (text) => setFields({ text, chosenBillerSlug }),
    selectBiller,
    selectNumber,
    selectPurchase,
  };
}
