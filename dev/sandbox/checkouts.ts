import { HOUR_MS } from '@aljihu/contracts';
import { koboSchema } from '@aljihu/contracts/schemas';
import type { Checkout } from '@aljihu/functions/src/partner/PaymentsPartner';
import { currencySchema, textSchema } from '@aljihu/functions/src/partner/wire/fields';
import * as z from 'zod';
import { createId, createRandomDigits } from './identifiers';
import { listOperations } from './operations/findOperations';
import { requireFound } from './RefusalError';
import type { SandboxState } from './sandboxState';

export const purchaseSchema = z.strictObject({
  amountKobo: koboSchema.positive(),
  currency: currencySchema.default('NGN'),
  merchantName: textSchema.trim().min(1).default('Balogun Fabrics'),
});

export const checkoutInputSchema = purchaseSchema.extend({
  merchantReference: textSchema.default(() => `ORD-${createRandomDigits(6)}`),
  lifetimeMs: z.int().positive().default(HOUR_MS),
});

export type CheckoutInput = z.input<typeof checkoutInputSchema>;

export function createCheckout(
  state: SandboxState,
  { lifetimeMs, ...purchase }: z.output<typeof checkoutInputSchema>,
): Checkout {
  const checkoutId = createId('chk');
  const expiresAt = state.clock.now() + lifetimeMs;
  state.checkouts.set(checkoutId, { ...purchase, checkoutId, expiresAt });
  return getCheckout(state, checkoutId);
}

export function getCheckout(state: SandboxState, checkoutId: string): Checkout {
  const checkout = requireFound(state.checkouts.get(checkoutId), `checkoutId ${checkoutId}`);
  if (listOperations(state, { target: checkoutId, status: 'succeeded' }).length > 0) {
    return { ...checkout, status: 'paid' };
  }
  return { ...checkout, status: checkout.expiresAt <= state.clock.now() ? 'expired' : 'open' };
}

export function expireCheckout(state: SandboxState, checkoutId: string): Checkout {
  const checkout = requireFound(state.checkouts.get(checkoutId), `checkoutId ${checkoutId}`);
  checkout.expiresAt = state.clock.now();
  return getCheckout(state, checkoutId);
}
