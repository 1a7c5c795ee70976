import { randomUUID } from 'node:crypto';
import type { Card, OperationOutput, Verification } from '@aljihu/contracts';
import { SAMPLE_SELFIE_BASE64 } from '../../fakes/sampleSelfie';
import { createBvn, createCardNumber } from '../../sandbox/testData';
import type { Backend } from '../Backend';
import type { TestDevice } from '../createTestDevice';
import { createUser, type TestUser, type UserOptions } from './access';

export const CARD_FEE_KOBO = 10_000;

export interface CardOptions {
  /** Defaults to a new card whose charges succeed. */
  cardNumber?: string;
  /** MM/YY. */
  expiry?: string;
}

export interface TestUserWithCard extends TestUser {
  card: Card;
  /** The target by which the sandbox selects this card's charges and faults. */
  cardNumber: string;
}

/** Opens the hosted form and submits a card in it. Returns the formId. */
export async function completeCardForm(
  { sandbox }: Backend,
  { client }: TestDevice,
  { cardNumber, expiry }: CardOptions = {},
): Promise<string> {
  const { formId, formUrl } = await client.createCardForm({});
  await sandbox.completeCardForm(formUrl, { cardNumber, expiry });
  return formId;
}

/** Completes a form and confirms the fee, whatever the fee's outcome. */
export async function submitCard(
  backend: Backend,
  user: TestDevice,
  options?: CardOptions,
): Promise<OperationOutput<'addCard'>> {
  const formId = await completeCardForm(backend, user, options);
  return user.client.addCard({ formId, feeKobo: CARD_FEE_KOBO });
}

export async function addCard(
  backend: Backend,
  user: TestDevice,
  options?: CardOptions,
): Promise<Card> {
  const { card, transaction } = await submitCard(backend, user, options);
  if (!card) {
    throw new Error(`the card_fee Transaction has status ${transaction.status}, expected success`);
  }
  return card;
}

export async function createUserWithCard(
  backend: Backend,
  options: UserOptions & CardOptions = {},
): Promise<TestUserWithCard> {
  const { cardNumber = createCardNumber(), expiry } = options;
  const user = await createUser(backend, options);
  return { ...user, cardNumber, card: await addCard(backend, user, { cardNumber, expiry }) };
}

/** Submits bvn with a selfie, whatever the check's outcome. */
export function submitVerification({ client }: TestDevice, bvn: string): Promise<Verification> {
  return client.submitVerification({ bvn, selfieBase64: SAMPLE_SELFIE_BASE64 });
}

/** The user's name becomes getHolderName(bvn). Card limits stay at the basic tier. */
export async function verifyUser(user: TestDevice, bvn: string = createBvn()): Promise<void> {
  const { kycStatus } = await submitVerification(user, bvn);
  if (kycStatus !== 'verified') {
    throw new Error(`kycStatus is ${kycStatus}, expected verified`);
  }
}

/** The user must be verified. */
export async function issueCard({ client }: TestDevice): Promise<Card> {
  const { card } = await client.issueCard({ idempotencyKey: randomUUID() });
  return card;
}

/** Creates a verified user with a funding card, an issued card and an empty Rail. */
export async function createUserWithIssuedCard(
  backend: Backend,
  options?: UserOptions,
): Promise<TestUserWithCard & { issuedCard: Card }> {
  const user = await createUserWithCard(backend, options);
  await verifyUser(user);
  return { ...user, issuedCard: await issueCard(user) };
}
