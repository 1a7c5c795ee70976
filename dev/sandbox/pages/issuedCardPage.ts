import type { Hono } from 'hono';
import { html } from 'hono/html';
import { findGrantedCard } from '../cards/issuedCards';
import { formatCardNumber, formatExpiry } from '../cards/parseCardEntry';
import type { IssuedCard, SandboxState } from '../sandboxState';
import { renderPage, type Markup } from './layout';

const EXPIRED_PAGE = {
  title: 'This page has expired',
  description: 'Open your card details again from the app.',
};

function renderCardDetails({ card, cardNumber, cvv, holderName }: IssuedCard): Markup {
  const details = [
    ['Card number', formatCardNumber(cardNumber)],
    ['Expiry', formatExpiry(card)],
    ['CVV', cvv],
    ['Name on card', holderName],
  ];
  return renderPage({
    title: 'Your card details',
    description: 'Never share these with anyone who calls or messages you.',
    content: html`<section>
      <dl>
        ${details.map(
          ([label, value]) =>
            html`<dt>${label}</dt>
              <dd>${value}</dd>`,
        )}
      </dl>
    </section>`,
  });
}

export function addIssuedCardRoutes(routes: Hono, state: SandboxState): void {
  routes.get('/hosted/card-details/:token', (context) => {
    const issuedCard = findGrantedCard(state, state.detailsGrants.get(context.req.param('token')));
    if (!issuedCard) return context.html(renderPage(EXPIRED_PAGE), 404);
    return context.html(renderCardDetails(issuedCard));
  });
}
