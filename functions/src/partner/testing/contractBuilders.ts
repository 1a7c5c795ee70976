import type { MoneyRequest } from '../PaymentsPartner';
import type { AccountCase, CardCase, CustomerCase, PartnerFixture } from './PartnerFixture';

export const AMOUNT_KOBO = 200_000;

type WithoutReference<Request> = Request extends unknown ? Omit<Request, 'reference'> : never;

export async function sendOperation(
  { partner }: PartnerFixture,
  fields: WithoutReference<MoneyRequest>,
) {
  const request = { ...fields, reference: partner.money.createReference(fields.kind) };
  return { request, result: await partner.money.sendOperation(request) };
}

export function openCardForm({ partner }: PartnerFixture) {
  return partner.cardForms.createForm({ returnUrl: 'aljihu://card-form' });
}

export async function tokenizeCard(fixture: PartnerFixture, cardCase: CardCase = 'succeeds') {
  const { formId, formUrl } = await openCardForm(fixture);
  await fixture.completeCardForm(formUrl, cardCase);
  const form = await fixture.partner.cardForms.getForm(formId);
  if (form?.status !== 'completed') {
    throw new Error(`formId ${formId} has status ${form?.status}, expected completed`);
  }
  return { formId, ...form.card };
}

export async function sendCharge(fixture: PartnerFixture, cardCase: CardCase = 'succeeds') {
  const { cardToken } = await tokenizeCard(fixture, cardCase);
  return sendOperation(fixture, { kind: 'charge', cardToken, amountKobo: AMOUNT_KOBO });
}

export async function sendChallengedCharge(fixture: PartnerFixture) {
  const { request, result } = await sendCharge(fixture, 'challenge');
  if (result.status !== 'pending' || result.challengeUrl === null) {
    throw new Error(`Charge ${request.reference} has status ${result.status} and no challengeUrl`);
  }
  return { request, challengeUrl: result.challengeUrl };
}

export function sendTransfer(fixture: PartnerFixture, accountCase: AccountCase = 'succeeds') {
  const details = { senderName: 'Ada Obi', note: 'Rent', amountKobo: AMOUNT_KOBO };
  return sendOperation(fixture, { kind: 'transfer', ...fixture.accounts[accountCase], ...details });
}

export function sendBill(
  fixture: PartnerFixture,
  customerCase: CustomerCase,
  { planId = null, amountKobo = AMOUNT_KOBO }: { planId?: string | null; amountKobo?: number } = {},
) {
  const customer = fixture.customers[customerCase];
  return sendOperation(fixture, { kind: 'bill', ...customer, planId, amountKobo });
}

export function sendRefund(fixture: PartnerFixture, chargeReference: string) {
  return sendOperation(fixture, { kind: 'refund', chargeReference, amountKobo: AMOUNT_KOBO });
}

export function payCheckout(fixture: PartnerFixture, checkoutId: string) {
  return sendOperation(fixture, { kind: 'checkout_payment', checkoutId, amountKobo: AMOUNT_KOBO });
}

export function issueCard({ partner }: PartnerFixture, reference: string = crypto.randomUUID()) {
  return partner.issuedCards.issueCard({ reference, holderName: 'Ada Obi' });
}

export async function requestAuthorization(fixture: PartnerFixture) {
  const { cardToken } = await issueCard(fixture);
  const { authorizationId } = await fixture.spendOnCard(cardToken, AMOUNT_KOBO);
  return { cardToken, authorizationId };
}

export async function approveAuthorization(fixture: PartnerFixture) {
  const { authorizationId } = await requestAuthorization(fixture);
  const reply = fixture.partner.webhooks.formatAuthorizationReply({ isApproved: true });
  await fixture.answerAuthorization(authorizationId, reply);
  return authorizationId;
}

export function fetchPin({ url, token }: { url: string; token: string }) {
  const headers = { 'content-type': 'application/json' };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify({ token }) });
}

export async function takeEvents(fixture: PartnerFixture) {
  const requests = await fixture.takeWebhooks();
  return requests
    .map((request) => fixture.partner.webhooks.parseWebhook(request))
    .flatMap((result) => (result.status === 'verified' ? [result.event] : []));
}
