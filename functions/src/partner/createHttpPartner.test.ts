import type { IncomingMessage, ServerResponse } from 'node:http';
import { inspect } from 'node:util';
import { describe, expect, test } from 'vitest';
import { createHttpPartner } from './createHttpPartner';
import { PartnerUnavailableError } from './PartnerUnavailableError';
import { startLoopbackServer } from './testing/startLoopbackServer';

type Responder = (response: ServerResponse) => void;

const SECRETS = { secretKey: 'key', webhookSecret: 'secret' };
const ACCOUNT = { bankCode: '000013', accountNumber: '0123456789' };
const CHARGE = {
  kind: 'charge',
  reference: 'chg_1',
  cardToken: 'tok_1',
  amountKobo: 5000,
} as const;
const SUCCESS = { ...CHARGE, currency: 'NGN', status: 'succeeded', sessionId: null, power: null };

function createResponder(status: number, body: unknown, headers = {}): Responder {
  return (response) =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
}

async function connectPartner(writeResponse: Responder, timeoutMs = 30_000) {
  const requests: IncomingMessage[] = [];
  const baseUrl = await startLoopbackServer((request, response) => {
    requests.push(request);
    writeResponse(response);
  });
  return { ...createHttpPartner({ ...SECRETS, baseUrl: `${baseUrl}/`, timeoutMs }), requests };
}

describe.each<[string, Responder, string, number?]>([
  ['no response', () => undefined, 'timeout', 50],
  ['a body that never ends', (response) => response.write('{'), 'timeout', 50],
  ['a connection reset', (response) => response.destroy(), 'connection_failed'],
  ['status 503', createResponder(503, ''), 'server_error'],
  ['status 429', createResponder(429, ''), 'rate_limited'],
  ['status 401', createResponder(401, ''), 'unexpected_status'],
  ['status 404 from a proxy', createResponder(404, '<h1>Not Found</h1>'), 'unexpected_status'],
  [
    'a refusal with the wrong status',
    createResponder(400, { code: 'not_found' }),
    'unexpected_status',
  ],
  ['a body that is not JSON', createResponder(200, '<html>'), 'malformed_reply'],
  [
    'an unknown status value',
    createResponder(200, { ...SUCCESS, status: 'ok' }),
    'malformed_reply',
  ],
  [
    'a fractional amount',
    createResponder(200, { ...SUCCESS, amountKobo: 50.5 }),
    'malformed_reply',
  ],
])('after %s', (_title, writeResponse, reason, timeoutMs) => {
  test('a money operation is unknown', async () => {
    const { money } = await connectPartner(writeResponse, timeoutMs);

    expect(await money.sendOperation(CHARGE)).toEqual({ status: 'unknown', retryAfterMs: null });
    expect(await money.getOperation(CHARGE)).toEqual({ status: 'unknown', retryAfterMs: null });
  });

  test(`a lookup throws with reason ${reason}`, async () => {
    const { checkouts } = await connectPartner(writeResponse, timeoutMs);

    await expect(checkouts.getCheckout('chk_1')).rejects.toMatchObject({ reason });
  });
});

test('a rate-limited operation reports Retry-After and is not resent', async () => {
  const { money, requests } = await connectPartner(
    createResponder(429, '', { 'retry-after': '7' }),
  );

  expect(await money.sendOperation(CHARGE)).toEqual({ status: 'unknown', retryAfterMs: 7000 });
  expect(requests).toHaveLength(1);
});

test('a reply about another reference is unknown', async () => {
  const { money } = await connectPartner(createResponder(200, { ...SUCCESS, reference: 'chg_2' }));

  expect(await money.getOperation(CHARGE)).toMatchObject({ status: 'unknown' });
});

test('a failure with an unrecognized reason is still a failure', async () => {
  const reply = { ...SUCCESS, status: 'failed', reason: 'do_not_honour' };
  const { money } = await connectPartner(createResponder(200, reply));

  expect(await money.getOperation(CHARGE)).toMatchObject({
    status: 'failed',
    reason: 'processing_failed',
  });
});

test('a request carries the secret key, and no private value in its URL', async () => {
  const { banks, requests } = await connectPartner(createResponder(200, { status: 'not_found' }));

  await banks.resolveAccount(ACCOUNT);

  expect(requests[0].url).toBe('/v1/banks/resolve-account');
  expect(requests[0].headers.authorization).toBe('Bearer key');
});

test('a redirect is not followed', async () => {
  const { banks, requests } = await connectPartner(
    createResponder(307, '', { location: '/other' }),
  );

  await expect(banks.resolveAccount(ACCOUNT)).rejects.toThrow(PartnerUnavailableError);
  expect(requests).toHaveLength(1);
});

test('an error does not quote a reply that echoes the account number', async () => {
  const { banks } = await connectPartner(createResponder(200, `No ${ACCOUNT.accountNumber}`));

  const error = await banks.resolveAccount(ACCOUNT).catch((reason: unknown) => reason);

  expect(error).toBeInstanceOf(PartnerUnavailableError);
  expect(inspect(error)).not.toContain(ACCOUNT.accountNumber);
});

test('an empty webhookSecret is refused', () => {
  const options = { ...SECRETS, webhookSecret: '', baseUrl: 'http://127.0.0.1', timeoutMs: 1 };

  expect(() => createHttpPartner(options)).toThrow('webhookSecret must not be empty');
});
