import { formatNaira } from '@aljihu/contracts';
import type { Hono } from 'hono';
import { html } from 'hono/html';
import { challengeResultSchema, endChallenge } from '../operations/challenges';
import { requireCharge } from '../operations/findOperations';
import type { SandboxState } from '../sandboxState';
import type { SandboxOperation } from '../sandboxTypes';
import { renderFinalPage, renderPage, type Markup } from './layout';

function getFinalTitle({ status, failureReason }: SandboxOperation): string {
  if (status !== 'failed') return 'Payment approved';
  return failureReason === 'challenge_expired' ? 'This request has expired' : 'Payment cancelled';
}

function renderChallenge(state: SandboxState, reference: string): Markup {
  const charge = requireCharge(state, reference);
  if (charge.challengeUrl === null) {
    const description = 'The app shows where your money is.';
    return renderFinalPage({ title: getFinalTitle(charge), description }, charge.returnUrl);
  }
  const card = state.fundingCards.get(charge.cardToken)?.card;
  return renderPage({
    title: 'Confirm with your bank',
    description: 'Your bank wants to check that this payment is yours.',
    content: html`<section>
      <p class="amount">${formatNaira(charge.amountKobo)}</p>
      <p class="description">To Aljihu, from your ${card?.bankName} card ending ${card?.last4}</p>
      <form method="post">
        <button name="result" value="approved">Approve payment</button>
        <button name="result" value="cancelled" class="secondary">Cancel payment</button>
      </form>
    </section>`,
  });
}

export function addChallengeRoutes(routes: Hono, state: SandboxState): void {
  routes.get('/hosted/challenges/:reference', (context) =>
    context.html(renderChallenge(state, context.req.param('reference'))),
  );

  routes.post('/hosted/challenges/:reference', async (context) => {
    const { result } = await context.req.parseBody();
    const charge = requireCharge(state, context.req.param('reference'));
    endChallenge(state, charge, challengeResultSchema.parse(result));
    return context.redirect(context.req.path, 303);
  });
}
