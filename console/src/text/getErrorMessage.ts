import { ApiError, formatNaira, type ErrorCode } from '@aljihu/contracts';
import { FirebaseError } from 'firebase/app';
import { PENDING_PAYMENT_MESSAGE } from './describeRefund';

const API_ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_input: 'The server did not accept these details. Check them and try again.',
  case_resolved: 'This case is already resolved, so nothing was changed. Check its history.',
  case_action_unavailable: 'This action no longer fits the case. Check its current state.',
  case_limit_reached: 'This case cannot hold more notes or updates. It can still be resolved.',
  approval_not_pending: 'This device is no longer waiting for approval. Close the case instead.',
  transaction_not_final: PENDING_PAYMENT_MESSAGE,
  transaction_not_pending: 'The partner has already reported an outcome. Check the receipt.',
  transaction_not_refundable: 'This payment cannot be refunded.',
};

// One message for all three codes, so that it does not reveal which addresses have an account.
const WRONG_LOGIN_MESSAGE = 'Wrong email or password.';

const AUTH_ERROR_MESSAGES: Record<string, string> = {
  'auth/invalid-credential': WRONG_LOGIN_MESSAGE,
  'auth/user-not-found': WRONG_LOGIN_MESSAGE,
  'auth/wrong-password': WRONG_LOGIN_MESSAGE,
  'auth/invalid-email': 'Enter a valid email address.',
  'auth/user-disabled': 'This account is disabled. Ask your administrator.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, or reset your password.',
};

export function getErrorMessage(error: Error): string {
  if (!(error instanceof ApiError)) {
    const authMessage = error instanceof FirebaseError ? AUTH_ERROR_MESSAGES[error.code] : null;
    return authMessage ?? 'The server did not answer. Check your connection and try again.';
  }
  if (error.code === 'rail_shortfall') {
    const shortfall = formatNaira(Number(error.parameters.shortfallKobo));
    return `Not refunded: this money went to the customer's Rail, which is now ${shortfall} short.`;
  }
  return API_ERROR_MESSAGES[error.code] ?? 'Something went wrong on the server. Try again.';
}
