import { authorizationReplySchema } from '@aljihu/functions/src/partner/wire/webhookSchemas';
import { failureReasonSchema } from '@aljihu/functions/src/partner/wire/moneySchemas';
import * as z from 'zod';
import {
  answerAuthorization,
  releaseAuthorization,
  requireAuthorization,
  settleAuthorization,
  spendInputSchema,
  spendOnCard,
} from '../cards/authorizations';
import { checkoutInputSchema, createCheckout, expireCheckout, getCheckout } from '../checkouts';
import { clearFaults, faultSchema, injectFault } from '../faults';
import { identityOutcomeSchema, settleIdentityCheck } from '../identityChecks';
import { challengeResultSchema, endChallenge } from '../operations/challenges';
import {
  listOperations,
  operationFilterSchema,
  requireCharge,
  requireOperation,
} from '../operations/findOperations';
import {
  deliverPowerToken,
  failOperation,
  forceSettlement,
  reverseOperation,
} from '../operations/transitions';
import type { SandboxState } from '../sandboxState';
import { cardFormInputSchema, completeCardForm } from './completeCardForm';

type ControlHandler = (state: SandboxState, body: unknown) => unknown;

function defineControl<Schema extends z.ZodType>(
  schema: Schema,
  handleInput: (state: SandboxState, input: z.output<Schema>) => unknown,
): ControlHandler {
  return (state, body) => handleInput(state, schema.parse(body));
}

const targetSchema = z.object({ target: z.string() });
const optionalTargetSchema = targetSchema.partial();

const pushSchema = z.object({
  token: z.string(),
  title: z.string(),
  body: z.string(),
  data: z.record(z.string(), z.string()).default({}),
});

/** SandboxClient documents each of these. */
export const controlHandlers = {
  listSms: defineControl(optionalTargetSchema, (state, { target }) =>
    state.smsMessages.filter(({ phoneNumber }) => target === undefined || phoneNumber === target),
  ),
  listPushes: defineControl(optionalTargetSchema, (state, { target }) =>
    state.pushMessages.filter(({ token }) => target === undefined || token === target),
  ),
  addPush: defineControl(pushSchema, (state, push) => {
    state.pushMessages.push({ ...push, createdAt: state.clock.now() });
  }),

  completeCardForm: defineControl(cardFormInputSchema, completeCardForm),
  completeChallenge: defineControl(
    targetSchema.extend({ result: challengeResultSchema }),
    (state, { target, result }) => endChallenge(state, requireCharge(state, target), result),
  ),

  createCheckout: defineControl(checkoutInputSchema, createCheckout),
  getCheckout: defineControl(targetSchema, (state, { target }) => getCheckout(state, target)),
  expireCheckout: defineControl(targetSchema, (state, { target }) => expireCheckout(state, target)),

  listIssuedCards: (state) => [...state.issuedCards.values()],
  listAuthorizations: (state) => [...state.authorizations.values()],
  spendOnCard: defineControl(spendInputSchema, spendOnCard),
  getAuthorization: defineControl(targetSchema, (state, { target }) =>
    requireAuthorization(state, target),
  ),
  answerAuthorization: defineControl(
    targetSchema.extend({ reply: authorizationReplySchema.nullable().catch(null) }),
    (state, { target, reply }) => answerAuthorization(state, target, reply),
  ),
  settleAuthorization: defineControl(
    targetSchema.extend({ amountKobo: z.int().positive().optional() }),
    (state, { target, amountKobo }) => settleAuthorization(state, target, amountKobo),
  ),
  releaseAuthorization: defineControl(targetSchema, (state, { target }) =>
    releaseAuthorization(state, target),
  ),

  injectFault: defineControl(faultSchema, injectFault),
  clearFaults: defineControl(optionalTargetSchema, (state, { target }) => {
    clearFaults(state, target);
  }),
  countTriggeredFaults: (state) => state.triggeredFaultCounts,

  settleOperation: defineControl(targetSchema, (state, { target }) =>
    forceSettlement(state, requireOperation(state, target)),
  ),
  failOperation: defineControl(
    targetSchema.extend({ reason: failureReasonSchema.optional() }),
    (state, { target, reason }) => failOperation(state, requireOperation(state, target), reason),
  ),
  reverseOperation: defineControl(targetSchema, (state, { target }) =>
    reverseOperation(state, requireOperation(state, target)),
  ),
  deliverPowerToken: defineControl(targetSchema, (state, { target }) =>
    deliverPowerToken(state, requireOperation(state, target)),
  ),
  settleIdentityCheck: defineControl(
    targetSchema.extend({ outcome: identityOutcomeSchema }),
    (state, { target, outcome }) => {
      settleIdentityCheck(state, target, outcome);
    },
  ),
  setPlanPrice: defineControl(
    z.object({ planId: z.string(), amountKobo: z.int().positive() }),
    (state, { planId, amountKobo }) => {
      state.planPricesKobo.set(planId, amountKobo);
    },
  ),

  setWebhookUrl: defineControl(z.object({ webhookUrl: z.url().nullable() }), (state, input) => {
    state.webhookUrl = input.webhookUrl;
  }),
  takeWebhooks: (state) => state.queuedWebhooks.splice(0),

  listOperations: defineControl(operationFilterSchema, listOperations),
  listLedgerEntries: (state) => state.ledger,
} satisfies Record<string, ControlHandler>;

export type ControlName = keyof typeof controlHandlers;
