import type {
  MoneyLocation,
  PartnerStep,
  TransactionEventType,
  TransactionStatus,
  TransactionType,
} from '@aljihu/contracts';
import type { BadgeProps } from '../components/ui/Badge';

export const TRANSACTION_TYPE_LABELS: Record<TransactionType, string> = {
  transfer: 'Bank transfer',
  airtime: 'Airtime',
  data: 'Data',
  cable: 'Cable',
  power: 'Power',
  checkout: 'Checkout',
  top_up: 'Rail top-up',
  cashback: 'Points redemption',
  card_fee: 'Card fee',
  card_spend: 'Issued card payment',
};

/** The label of Transaction.target, for the types in which it identifies the payee. */
export const TARGET_LABELS: Partial<Record<TransactionType, string>> = {
  transfer: 'Account number',
  airtime: 'Phone number',
  data: 'Phone number',
  cable: 'Smartcard number',
  power: 'Meter number',
  checkout: 'Checkout ID',
};

export const PAYMENT_STATUS_BADGES: Record<TransactionStatus | PartnerStep['status'], BadgeProps> =
  {
    waiting: { label: 'Not sent', tone: 'neutral' },
    pending: { label: 'Pending', tone: 'pending' },
    success: { label: 'Successful', tone: 'success' },
    succeeded: { label: 'Successful', tone: 'success' },
    failed: { label: 'Failed', tone: 'error' },
    reversed: { label: 'Reversed', tone: 'info' },
  };

export const STEP_LABELS: Record<PartnerStep['name'], string> = {
  funding: 'Card charge',
  fulfillment: 'Delivery',
  refund: 'Card refund',
};

export const MONEY_LOCATION_LABELS: Record<MoneyLocation, string> = {
  awaiting_challenge: 'Not taken yet: waiting for 3-D Secure',
  charging_card: 'The card charge is not confirmed',
  in_transit: 'Taken from the customer, not yet delivered',
  delivered: 'Delivered',
  not_taken: 'No money was taken',
  returned_to_rail: 'Returned to the Rail',
  refunding_to_card: 'On its way back to the card',
  refunded_to_card: 'Refunded to the card',
};

export const TRANSACTION_EVENT_LABELS: Record<TransactionEventType, string> = {
  confirmed: 'Payment confirmed',
  challenge_requested: '3-D Secure requested',
  card_charged: 'Card charged',
  rail_debited: 'Taken from the Rail',
  points_redeemed: 'Points redeemed',
  sent: 'Accepted by the partner',
  delayed: 'Marked as still processing',
  support_notified: 'Passed to support',
  delivered: 'Delivered',
  rail_credited: 'Added to the Rail',
  card_added: 'Card added',
  token_issued: 'Power token issued',
  failed: 'Failed',
  reversed: 'Reversed',
  returned_to_rail: 'Returned to the Rail',
  card_refund_started: 'Card refund started',
  card_refund_failed: 'Card refund failed',
  refunded_to_card: 'Refunded to the card',
};
