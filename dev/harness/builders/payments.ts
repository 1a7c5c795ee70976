import { randomUUID } from 'node:crypto';
import type {
  Balances,
  OperationInput,
  PaymentRequest,
  PaymentSource,
  PaymentType,
  Transaction,
} from '@aljihu/contracts';
import {
  createAccountNumber,
  createMeterNumber,
  createOutcomePhoneNumber,
  createSmartcardNumber,
} from '../../sandbox/testData';
import type { Backend } from '../Backend';
import type { TestDevice } from '../createTestDevice';
import { createUser, type TestUser, type UserOptions } from './access';
import { addCard, createUserWithCard, type CardOptions, type TestUserWithCard } from './cards';

type Caller = Pick<TestDevice, 'client'>;
type RequestOf<Type extends PaymentType> = Extract<PaymentRequest, { type: Type }>;
type FieldsOf<Type extends PaymentType> = Partial<RequestOf<Type>>;

export const GTBANK_CODE = '000013';
export const RAIL_SOURCE: PaymentSource = { type: 'rail' };

export function getCardSource(card: { id: string }): PaymentSource {
  return { type: 'card', cardId: card.id };
}

// Each request defaults to a new target that succeeds at once, and to the server's choice of source.
export function buildTransferRequest(fields: FieldsOf<'transfer'> = {}): RequestOf<'transfer'> {
  const accountNumber = createAccountNumber();
  return { type: 'transfer', bankCode: GTBANK_CODE, accountNumber, amountKobo: 200_000, ...fields };
}

export function buildAirtimeRequest(fields: FieldsOf<'airtime'> = {}): RequestOf<'airtime'> {
  const customerId = createOutcomePhoneNumber();
  return { type: 'airtime', billerSlug: 'mtn', customerId, amountKobo: 50_000, ...fields };
}

export function buildDataRequest(fields: FieldsOf<'data'> = {}): RequestOf<'data'> {
  const customerId = createOutcomePhoneNumber();
  return { type: 'data', billerSlug: 'mtn', customerId, planId: 'mtn-1gb', ...fields };
}

export function buildCableRequest(fields: FieldsOf<'cable'> = {}): RequestOf<'cable'> {
  const customerId = createSmartcardNumber();
  return { type: 'cable', billerSlug: 'gotv', customerId, planId: 'gotv-jolli', ...fields };
}

export function buildPowerRequest(fields: FieldsOf<'power'> = {}): RequestOf<'power'> {
  const customerId = createMeterNumber();
  return { type: 'power', billerSlug: 'ikedc', customerId, amountKobo: 100_000, ...fields };
}

export async function createCheckoutRequest(
  { sandbox }: Backend,
  amountKobo = 400_000,
): Promise<RequestOf<'checkout'>> {
  const { checkoutId } = await sandbox.createCheckout({ amountKobo });
  return { type: 'checkout', checkoutId };
}

/** Creates a quote, and returns the input of its confirmPayment. */
export async function createPaymentAttempt(
  { client }: Caller,
  request: PaymentRequest,
): Promise<OperationInput<'confirmPayment'>> {
  const quote = await client.createQuote(request);
  return { quoteId: quote.id, idempotencyKey: randomUUID() };
}

/** Quotes and confirms request, and returns its Transaction whatever the status. */
export async function makePayment(user: Caller, request: PaymentRequest): Promise<Transaction> {
  const result = await user.client.confirmPayment(await createPaymentAttempt(user, request));
  return result.transaction;
}

export function sendTransfer(user: Caller, fields?: FieldsOf<'transfer'>): Promise<Transaction> {
  return makePayment(user, buildTransferRequest(fields));
}

/** The transfer stays pending until sandbox.settleOperation or failOperation names its target. */
export function sendPendingTransfer(
  user: Caller,
  fields?: FieldsOf<'transfer'>,
): Promise<Transaction> {
  return sendTransfer(user, { accountNumber: createAccountNumber('pending'), ...fields });
}

export function buyAirtime(user: Caller, fields?: FieldsOf<'airtime'>): Promise<Transaction> {
  return makePayment(user, buildAirtimeRequest(fields));
}

export function buyPower(user: Caller, fields?: FieldsOf<'power'>): Promise<Transaction> {
  return makePayment(user, buildPowerRequest(fields));
}

export function topUpRail(user: Caller, amountKobo: number): Promise<Transaction> {
  return makePayment(user, { type: 'top_up', amountKobo });
}

export function redeemPoints(user: Caller, points: number): Promise<Transaction> {
  return makePayment(user, { type: 'cashback', points });
}

export async function reloadTransaction(
  { client }: Caller,
  { id }: { id: string },
): Promise<Transaction> {
  return (await client.getTransaction({ transactionId: id })).transaction;
}

export async function fetchBalances({ client }: Caller): Promise<Balances> {
  return (await client.getHomeSummary({})).balances;
}

/** balanceKobo can be at most ₦49,900: the card's daily limit, less its fee. */
export async function createUserWithBalance(
  backend: Backend,
  balanceKobo: number,
  options?: UserOptions & CardOptions,
): Promise<TestUserWithCard> {
  const user = await createUserWithCard(backend, options);
  await topUpRail(user, balanceKobo);
  return user;
}

/** Creates a user who has entered inviter's code, and has made no payment. */
export async function createInvitee(backend: Backend, inviter: TestUser): Promise<TestUser> {
  const invitee = await createUser(backend);
  await invitee.client.enterInviteCode({ inviteCode: inviter.inviteCode });
  return invitee;
}

/** Earns inviter 100 points, through an invitee who adds a card. */
export async function earnInvitePoints(backend: Backend, inviter: TestUser): Promise<void> {
  await addCard(backend, await createInvitee(backend, inviter));
}
