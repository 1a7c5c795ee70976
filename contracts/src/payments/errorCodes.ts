import { SOURCE_UNAVAILABLE_REASONS } from './constants';

export const PAYMENT_ERROR_CODES = [
  ...SOURCE_UNAVAILABLE_REASONS,
  // The user has no funding card, and the Rail cannot pay.
  'no_usable_source',
  // Parameter: minAmountKobo.
  'amount_below_minimum',
  // Parameters: limitKobo, canVerify (true when verification raises the limit).
  'payment_limit_exceeded',
  // Parameters of these two: limitKobo, remainingKobo, canVerify.
  'daily_limit_exceeded',
  'rail_limit_exceeded',
  // Parameters: limitKobo, remainingKobo, restrictionEndsAt.
  'device_limit_exceeded',
  'sender_name_required',
  'account_not_found',
  'bank_unavailable',
  'customer_not_found',
  'biller_unavailable',
  'plan_unavailable',
  'checkout_not_found',
  'checkout_expired',
  'checkout_already_paid',
  // Parameter: transactionId.
  'checkout_pending',
  'currency_unsupported',
  // The quote is past expiresAt, or resolvePaymentAttempt cancelled it.
  'quote_expired',
  // Parameter of these two: transactionId.
  'quote_used',
  'idempotency_conflict',
  // Parameter: minPoints.
  'points_below_minimum',
  // Parameter: points.
  'insufficient_points',
  'invite_code_not_found',
  'invite_code_own',
  // The user has entered another code, or has completed a payment.
  'invite_closed',
  // Only support operations give the remaining codes.
  'transaction_not_final',
  'transaction_not_pending',
  'transaction_not_refundable',
  // Parameter: shortfallKobo.
  'rail_shortfall',
] as const;
