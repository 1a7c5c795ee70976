import { getHomeSummary } from '../../home/getHomeSummary';
import { cancelChallenge } from '../../payments/cancelChallenge';
import { confirmPayment } from '../../payments/confirmPayment';
import { createQuote } from '../../payments/createQuote';
import { getBillForm } from '../../payments/forms/getBillForm';
import { getCheckout } from '../../payments/forms/getCheckout';
import { getPaymentOptions } from '../../payments/forms/getPaymentOptions';
import { getSendForm } from '../../payments/forms/getSendForm';
import { listBanks } from '../../payments/forms/listBanks';
import { listPlans } from '../../payments/forms/listPlans';
import { resolveAccount } from '../../payments/forms/resolveAccount';
import { searchRecipients } from '../../payments/forms/searchRecipients';
import { validateCustomer } from '../../payments/forms/validateCustomer';
import { getTransaction } from '../../payments/getTransaction';
import { refreshTransaction } from '../../payments/refreshTransaction';
import { registerLiveActivity } from '../../payments/registerLiveActivity';
import { resolvePaymentAttempt } from '../../payments/resolvePaymentAttempt';
import { waitForTransaction } from '../../payments/waitForTransaction';
import { enterInviteCode } from '../../points/enterInviteCode';
import { getPointsSummary } from '../../points/getPointsSummary';
import { listPointsEntries } from '../../points/listPointsEntries';

export const paymentHandlers = {
  cancelChallenge,
  confirmPayment,
  createQuote,
  enterInviteCode,
  getBillForm,
  getCheckout,
  getHomeSummary,
  getPaymentOptions,
  getPointsSummary,
  getSendForm,
  getTransaction,
  listBanks,
  listPlans,
  listPointsEntries,
  refreshTransaction,
  registerLiveActivity,
  resolveAccount,
  resolvePaymentAttempt,
  searchRecipients,
  validateCustomer,
  waitForTransaction,
};
