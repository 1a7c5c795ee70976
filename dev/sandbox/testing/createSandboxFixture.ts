import { createHttpPartner } from '@aljihu/functions/src/partner/createHttpPartner';
import type { PartnerFixture } from '@aljihu/functions/src/partner/testing/PartnerFixture';
import { onTestFinished } from 'vitest';
import { SANDBOX_SECRET_KEY, SANDBOX_WEBHOOK_SECRET } from '../credentials';
import { createSandboxClient, type SandboxClient } from '../sandboxClient';
import { startSandbox } from '../startSandbox';
import {
  createAccountNumber,
  createBvn,
  createCardNumber,
  createMeterNumber,
  createOutcomePhoneNumber,
  createSmartcardNumber,
  type CardOutcome,
  type NumberOutcome,
} from '../testData';

export interface SandboxFixture extends PartnerFixture {
  url: string;
  sandbox: SandboxClient;
  clock: { now(): number; skipTime(durationMs: number): void };
}

function createAccount(outcome: NumberOutcome) {
  return { bankCode: '000013', accountNumber: createAccountNumber(outcome) };
}

function createMeter(outcome: NumberOutcome) {
  return { billerSlug: 'ikedc', customerId: createMeterNumber(outcome) };
}

const TEST_VALUES = {
  accounts: {
    succeeds: createAccount('succeeds'),
    pending: createAccount('pending'),
    fails: createAccount('fails'),
    notFound: createAccount('notFound'),
    unavailable: createAccount('unavailable'),
  },
  customers: {
    phone: { billerSlug: 'mtn', customerId: createOutcomePhoneNumber() },
    smartcard: { billerSlug: 'dstv', customerId: createSmartcardNumber() },
    prepaid: createMeter('succeeds'),
    postpaid: createMeter('postpaid'),
    lateToken: createMeter('lateToken'),
    keyChange: createMeter('keyChange'),
    notFound: createMeter('notFound'),
  },
  bvns: {
    succeeds: createBvn('succeeds'),
    pending: createBvn('pending'),
    notFound: createBvn('notFound'),
    faceMismatch: createBvn('faceMismatch'),
    unavailable: createBvn('unavailable'),
  },
};

/** Starts a sandbox for the current test, with a manual clock and the HTTP client aimed at it. */
export async function createSandboxFixture(timeoutMs = 30_000): Promise<SandboxFixture> {
  let now = Date.UTC(2027, 0, 8, 12);
  const clock = { now: () => now, skipTime: (durationMs: number) => void (now += durationMs) };
  const { url, close } = await startSandbox({ port: 0, clock });
  onTestFinished(close);

  const sandbox = createSandboxClient(url);
  const secrets = { secretKey: SANDBOX_SECRET_KEY, webhookSecret: SANDBOX_WEBHOOK_SECRET };
  return {
    ...sandbox,
    ...TEST_VALUES,
    url,
    sandbox,
    clock,
    partner: createHttpPartner({ ...secrets, baseUrl: url, timeoutMs }),
    completeCardForm: (formUrl, outcome: CardOutcome) =>
      sandbox.completeCardForm(formUrl, { cardNumber: createCardNumber(outcome, { serial: 1 }) }),
    approveChallenge: (challengeUrl) => sandbox.completeChallenge(challengeUrl),
    passIdentityCheck: (reference) => sandbox.settleIdentityCheck(reference),
    createCheckout: (amountKobo) => sandbox.createCheckout({ amountKobo }),
    spendOnCard: (cardToken, amountKobo) => sandbox.spendOnCard({ cardToken, amountKobo }),
  };
}
