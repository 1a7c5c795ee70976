import type { StackParams } from './routes';

type Destination = {
  [Name in keyof StackParams]: { name: Name; params?: StackParams[Name] };
}[keyof StackParams];

const APP_LINK_PREFIX = 'aljihu://';
/** `<resource>` or `<resource>/<id>`. A query or fragment is ignored, never trusted. */
const LINK_PATH = /^\/?([a-z]+)(?:\/([A-Za-z0-9][\w-]{0,127}))?\/?(?:[?#].*)?$/;
const CHECKOUT_PATH = /^\/?checkout(?:[/?#]|$)/;

function parsePath(path: string): Destination | null {
  const [, resource, id] = LINK_PATH.exec(path) ?? [];
  // A merchant's link can arrive cut or altered, and Checkout then says so.
  if (CHECKOUT_PATH.test(path)) {
    return { name: 'Checkout', params: { checkoutId: id ?? null } };
  }
  switch (resource) {
    case 'receipt':
      return id ? { name: 'Receipt', params: { transactionId: id } } : null;
    case 'case':
      return id ? { name: 'CaseStatus', params: { caseId: id } } : null;
    case 'card':
      return id ? { name: 'CardDetail', params: { cardId: id } } : null;
    case 'reminder':
      return id ? { name: 'Reminder', params: { itemId: id } } : null;
    case 'devices':
      return { name: 'Devices' };
    case 'points':
      return { name: 'Points' };
    case 'verification':
      return { name: 'Verification' };
    default:
      return null;
  }
}

/** Returns the screen that url opens, or null. An HTTPS link can only open a checkout. */
export function parseDeepLink(url: string, checkoutLinkDomain: string): Destination | null {
  const lowercaseUrl = url.toLowerCase();
  if (lowercaseUrl.startsWith(APP_LINK_PREFIX)) {
    return parsePath(url.slice(APP_LINK_PREFIX.length));
  }
  const origin = `https://${checkoutLinkDomain.toLowerCase()}`;
  return lowercaseUrl.startsWith(`${origin}/checkout/`)
    ? parsePath(url.slice(origin.length))
    : null;
}
