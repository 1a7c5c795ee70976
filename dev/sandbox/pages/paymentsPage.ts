import { formatNaira } from '@aljihu/contracts';
import type { MoneyKind } from '@aljihu/functions/src/partner/PaymentsPartner';
import type { Hono } from 'hono';
import { html } from 'hono/html';
import {
  identityOutcomeSchema,
  listPendingIdentityChecks,
  settleIdentityCheck,
} from '../identityChecks';
import { listOperations, requireOperation } from '../operations/findOperations';
import { failOperation, reverseOperation, settleOperation } from '../operations/transitions';
import type { SandboxState, StoredIdentityCheck } from '../sandboxState';
import type { SandboxOperation } from '../sandboxTypes';
import {
  formatLagosTime,
  renderActionButton,
  renderRecentItems,
  renderStatusRow,
} from './elements';
import { renderToolPage, type Markup } from './layout';

const KIND_LABELS: Record<MoneyKind, string> = {
  charge: 'Card charge',
  refund: 'Refund',
  transfer: 'Transfer',
  bill: 'Bill',
  checkout_payment: 'Checkout',
  card_activation: 'Card activation',
};

const ACTIONS = [
  { name: 'settle', label: 'Settle', fromStatus: 'pending', applyAction: settleOperation },
  { name: 'fail', label: 'Fail', fromStatus: 'pending', applyAction: failOperation },
  { name: 'reverse', label: 'Reverse', fromStatus: 'succeeded', applyAction: reverseOperation },
];

function renderOperation(operation: SandboxOperation): Markup {
  const { kind, reference, status, amountKobo, createdAt } = operation;
  const buttons = ACTIONS.filter(({ fromStatus }) => fromStatus === status).map(({ name, label }) =>
    renderActionButton(label, `/payments/${reference}/${name}`),
  );
  return html`${renderStatusRow(formatNaira(amountKobo), status)}
    <p>${KIND_LABELS[kind]} at ${formatLagosTime(createdAt)}</p>
    <small>${reference}</small>
    <div class="actions">${buttons}</div>`;
}

function renderIdentityCheck({ reference, bvn }: StoredIdentityCheck): Markup {
  const path = `/identity-checks/${encodeURIComponent(reference)}`;
  return html`${renderStatusRow(`BVN ending ${bvn.slice(-4)}`, 'pending')}
    <div class="actions">
      ${renderActionButton('Pass', `${path}/passed`)}
      ${renderActionButton('Fail', `${path}/face_mismatch`)}
    </div>`;
}

function renderPayments(state: SandboxState): Markup {
  const checks = listPendingIdentityChecks(state);
  return renderToolPage({
    title: 'Payments',
    description:
      'What the partner has recorded. Settle or fail a pending one, or reverse a success.',
    content: html`${renderRecentItems(listOperations(state, {}), renderOperation, 'No payments yet.')}
      <h2>Pending identity checks</h2>
      ${renderRecentItems(checks, renderIdentityCheck, 'No check is pending.')}`,
  });
}

export function addPaymentRoutes(routes: Hono, state: SandboxState): void {
  routes.get('/payments', (context) => context.html(renderPayments(state)));

  for (const { name, applyAction } of ACTIONS) {
    routes.post(`/payments/:reference/${name}`, (context) => {
      applyAction(state, requireOperation(state, context.req.param('reference')));
      return context.redirect('/payments', 303);
    });
  }

  routes.post('/identity-checks/:reference/:outcome', (context) => {
    const { reference, outcome } = context.req.param();
    settleIdentityCheck(state, reference, identityOutcomeSchema.parse(outcome));
    return context.redirect('/payments', 303);
  });
}
