import { getRefusalStatus } from '@aljihu/functions/src/partner/wire/refusals';
import { Hono } from 'hono';
import { RefusalError } from '../RefusalError';
import type { SandboxState } from '../sandboxState';
import { addCardFormRoutes } from './cardFormPage';
import { addChallengeRoutes } from './challengePage';
import { addInboxRoutes } from './inboxPage';
import { addIssuedCardRoutes } from './issuedCardPage';
import { renderPage } from './layout';
import { addMerchantRoutes } from './merchantPage';
import { addPaymentRoutes } from './paymentsPage';
import { renderTestDataPage } from './testDataPage';

export function createPageRoutes(state: SandboxState): Hono {
  const routes = new Hono();
  routes.get('/', (context) => context.html(renderTestDataPage()));
  addInboxRoutes(routes, state);
  addMerchantRoutes(routes, state);
  addPaymentRoutes(routes, state);
  addCardFormRoutes(routes, state);
  addChallengeRoutes(routes, state);
  addIssuedCardRoutes(routes, state);
  routes.onError((error, context) => {
    if (!(error instanceof RefusalError)) throw error;
    const page = { title: 'This is no longer available', description: 'Go back and start again.' };
    return context.html(renderPage(page), getRefusalStatus(error.code));
  });
  return routes;
}
