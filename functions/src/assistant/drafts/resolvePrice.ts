import {
  formatNaira,
  type AssistantChoice,
  type AssistantRequest,
  type Plan,
} from '@aljihu/contracts';
import type { AssistantContext } from '../AssistantContext';
import type { Question, Resolution } from '../conversation/replies';
import type { PayeeDirectory } from '../payees/loadKnownPayees';
import { isMentioned } from '../payees/names';
import { askForTarget } from '../payees/payeeQuestions';

export interface Price {
  amountKobo: number;
  /** Null for a transfer, airtime and power. */
  plan: Pick<Plan, 'planId' | 'name'> | null;
}

interface Purchase {
  directory: PayeeDirectory;
  request: AssistantRequest;
  target: string;
  providerSlug: string;
}

const AIRTIME_PRESETS_KOBO = [10_000, 20_000, 50_000, 100_000];
const OTHER_PRESETS_KOBO = [100_000, 200_000, 500_000, 1_000_000];
const MAX_PLAN_CHOICE_COUNT = 12;

function resolveAmount({ directory, request, providerSlug }: Purchase): Resolution<Price> {
  const biller = directory.billers.find(({ slug }) => slug === providerSlug);
  const minAmountKobo = Math.max(directory.payer.minAmountKobo, biller?.minAmountKobo ?? 0);
  if (request.amountKobo !== null && request.amountKobo >= minAmountKobo) {
    return { value: { amountKobo: request.amountKobo, plan: null } };
  }
  const choices = (directory.type === 'airtime' ? AIRTIME_PRESETS_KOBO : OTHER_PRESETS_KOBO)
    .filter((amountKobo) => amountKobo >= minAmountKobo)
    .map((amountKobo) => ({ label: formatNaira(amountKobo), changes: { amountKobo } }));
  const key = request.amountKobo === null ? 'askAmount' : 'askLargerAmount';
  return { question: { key, choices, parameters: { minAmountKobo } } };
}

/** Returns the plans that fit everything that the request states, or null if it states nothing. */
function findStatedPlans(
  plans: Plan[],
  { planId, amountKobo, dataMegabytes, text }: AssistantRequest,
): Plan[] | null {
  if (planId !== null) {
    return plans.filter((plan) => plan.planId === planId);
  }
  // "Compact Plus" also mentions "Compact".
  const [namedBouquet] = plans
    .filter(({ name, megabytes }) => megabytes === null && isMentioned(name, text))
    .sort((first, second) => second.name.length - first.name.length);
  if (!namedBouquet && amountKobo === null && dataMegabytes === null) {
    return null;
  }
  return (namedBouquet ? [namedBouquet] : plans).filter(
    (plan) =>
      plan.amountKobo === (amountKobo ?? plan.amountKobo) &&
      plan.megabytes === (dataMegabytes ?? plan.megabytes),
  );
}

function askForPlan(key: 'askPlan' | 'askOtherPlan', plans: Plan[]): Question {
  const choices: AssistantChoice[] = plans
    .slice(0, MAX_PLAN_CHOICE_COUNT)
    .map(({ planId, name, amountKobo, validityDays, megabytes }) => ({
      label: `${name} · ${formatNaira(amountKobo)}`,
      ...(megabytes !== null && { validityDays }),
      changes: { planId },
    }));
  return { key, choices };
}

async function resolveRenewal(
  { partner }: AssistantContext,
  { directory, target, providerSlug }: Purchase,
  plans: Plan[],
): Promise<Resolution<Price>> {
  const validation = await partner.billers.validateCustomer({
    billerSlug: providerSlug,
    customerId: target,
  });
  if (validation.status === 'not_found') {
    return { question: { ...askForTarget(directory), key: 'askValidNumber' } };
  }
  if (validation.status !== 'valid' || validation.customer.kind !== 'smartcard') {
    return { question: askForPlan('askPlan', plans) };
  }
  const { planId, planName, renewalAmountKobo } = validation.customer;
  return { value: { amountKobo: renewalAmountKobo, plan: { planId, name: planName } } };
}

async function resolvePlan(
  context: AssistantContext,
  purchase: Purchase,
): Promise<Resolution<Price>> {
  const plans = await context.partner.billers.listPlans(purchase.providerSlug);
  const statedPlans = findStatedPlans(plans, purchase.request);
  if (statedPlans === null) {
    return purchase.directory.type === 'cable'
      ? resolveRenewal(context, purchase, plans)
      : { question: askForPlan('askPlan', plans) };
  }
  const [plan] = statedPlans;
  if (!plan) {
    return { question: askForPlan('askOtherPlan', plans) };
  }
  return statedPlans.length === 1
    ? { value: { amountKobo: plan.amountKobo, plan } }
    : { question: askForPlan('askPlan', statedPlans) };
}

/** Resolves the amount, or for data and cable the plan. It never substitutes a similar plan. */
export async function resolvePrice(
  context: AssistantContext,
  purchase: Purchase,
): Promise<Resolution<Price>> {
  const { type } = purchase.directory;
  return type === 'data' || type === 'cable'
    ? resolvePlan(context, purchase)
    : resolveAmount(purchase);
}
