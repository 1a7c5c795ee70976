import { formatNaira, parseNairaAmount } from '@aljihu/contracts';
import type { CardAuthorization, Checkout } from '@aljihu/functions/src/partner/PaymentsPartner';
import type { Hono } from 'hono';
import { html } from 'hono/html';
import * as z from 'zod';
import { PREVIEW_URL } from '../../environment/addresses';
import {
  releaseAuthorization,
  settleAuthorization,
  spendInputSchema,
  spendOnCard,
} from '../cards/authorizations';
import {
  checkoutInputSchema,
  createCheckout,
  expireCheckout,
  getCheckout,
  purchaseSchema,
} from '../checkouts';
import type { SandboxState } from '../sandboxState';
import { renderActionButton, renderField, renderRecentItems, renderStatusRow } from './elements';
import { renderToolPage, type Markup } from './layout';
import { renderQrCode } from './renderQrCode';

const orderSchema = z.object({
  merchantName: z.string(),
  amount: z.string(),
  method: z.enum(['link', 'card']).optional(),
  cardToken: z.string().optional(),
});

type Order = z.infer<typeof orderSchema>;

const DEFAULT_ORDER: Order = { merchantName: 'Balogun Fabrics', amount: '4,500' };

function renderCheckout(checkout: Checkout): Markup {
  const { checkoutId, merchantName, merchantReference, amountKobo, status } = checkout;
  const link = `aljihu://checkout/${checkoutId}`;
  const previewLink = `${PREVIEW_URL}/?link=${encodeURIComponent(link)}`;
  return html`${renderStatusRow(formatNaira(amountKobo), status)}
    <p class="description">${merchantName} · ${merchantReference}</p>
    <code>${link}</code>
    <div class="actions">
      <a class="button secondary" href="${link}">Open in app</a>
      <a class="button secondary" href="${previewLink}" target="_blank">Open in preview</a>
      <a class="button secondary" href="${previewLink}&phone=demo" target="_blank">Open as demo</a>
      ${status === 'open' && renderActionButton('Expire', `/merchant/${checkoutId}/expire`)}
    </div>
    <details>
      <summary>QR code for Scan Pay</summary>
      ${renderQrCode(link)}
    </details>`;
}

function renderAuthorization(authorization: CardAuthorization): Markup {
  const { authorizationId, merchantName, amountKobo, status } = authorization;
  const buttons = html`<div class="actions">
    ${renderActionButton('Settle', `/merchant/${authorizationId}/settle`)}
    ${renderActionButton('Release', `/merchant/${authorizationId}/release`)}
  </div>`;
  return html`${renderStatusRow(formatNaira(amountKobo), status)}
    <p class="description">${merchantName}</p>
    ${status === 'approved' && buttons}`;
}

function renderCardPicker(state: SandboxState): Markup {
  const cards = [...state.issuedCards.values()].filter(({ status }) => status === 'active');
  if (cards.length === 0) {
    return html`<p class="description">Issue a card in the app to charge it here.</p>`;
  }
  const options = cards
    .reverse()
    .map(
      ({ card, holderName }) =>
        html`<option value="${card.cardToken}">${holderName} •••• ${card.last4}</option>`,
    );
  return html`<label for="cardToken">Issued card</label>
    <select id="cardToken" name="cardToken">
      ${options}
    </select>
    <button name="method" value="card" class="secondary">Charge issued card</button>`;
}

function renderOrderForm(state: SandboxState, order: Order, invalidFields: unknown[]): Markup {
  const nameField = renderField({
    name: 'merchantName',
    label: 'Merchant name',
    value: order.merchantName,
    error: invalidFields.includes('merchantName') ? 'Enter a merchant name.' : undefined,
  });
  const amountField = renderField({
    name: 'amount',
    label: 'Amount (₦)',
    value: order.amount,
    inputMode: 'decimal',
    error: invalidFields.includes('amountKobo') ? 'Enter an amount such as 4,500.' : undefined,
  });
  return html`<form method="post" action="/merchant">
    ${nameField} ${amountField}
    <button name="method" value="link" class="field">Create checkout link</button>
    ${renderCardPicker(state)}
  </form>`;
}

function renderMerchant(state: SandboxState, order: Order, invalidFields: unknown[]): Markup {
  const checkouts = [...state.checkouts.keys()].map((checkoutId) => getCheckout(state, checkoutId));
  const authorizations = [...state.authorizations.values()];
  return renderToolPage({
    title: 'Merchant',
    description: 'Ask for a payment with a checkout link, or charge a card that Aljihu issued.',
    content: html`<section>${renderOrderForm(state, order, invalidFields)}</section>
      <h2>Checkout links</h2>
      ${renderRecentItems(checkouts, renderCheckout, 'No links yet.')}
      <h2>Card charges</h2>
      ${renderRecentItems(authorizations, renderAuthorization, 'No charges yet.')}`,
  });
}

const ACTIONS = {
  expire: expireCheckout,
  settle: settleAuthorization,
  release: releaseAuthorization,
};

export function addMerchantRoutes(routes: Hono, state: SandboxState): void {
  routes.get('/merchant', (context) => context.html(renderMerchant(state, DEFAULT_ORDER, [])));

  routes.post('/merchant', async (context) => {
    const order = orderSchema.parse(await context.req.parseBody());
    const amount = parseNairaAmount(order.amount);
    const { data: purchase, error } = purchaseSchema.safeParse({
      merchantName: order.merchantName,
      amountKobo: amount.ok ? amount.value : null,
    });
    if (error) {
      const invalidFields = error.issues.map(({ path }) => path[0]);
      return context.html(renderMerchant(state, order, invalidFields), 422);
    }
    if (order.method === 'card') {
      await spendOnCard(state, spendInputSchema.parse({ ...purchase, cardToken: order.cardToken }));
    } else {
      createCheckout(state, checkoutInputSchema.parse(purchase));
    }
    return context.redirect('/merchant', 303);
  });

  for (const [name, applyAction] of Object.entries(ACTIONS)) {
    routes.post(`/merchant/:id/${name}`, (context) => {
      applyAction(state, context.req.param('id'));
      return context.redirect('/merchant', 303);
    });
  }
}
