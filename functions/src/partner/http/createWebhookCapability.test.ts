import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { createWebhookCapability } from './createWebhookCapability';

const EVENT = { type: 'operation_updated', kind: 'transfer', reference: 'trf_1' };
const INDENTED_BODY = JSON.stringify({ ...EVENT, status: 'pending', note: 'Ọláolúwa' }, null, 4);

function computeSignature(body: string, secret = 'secret') {
  return createHmac('sha512', secret).update(body).digest('hex');
}

function parseWebhook(body: string, signature: string | string[] | undefined) {
  const request = { rawBody: Buffer.from(body), headers: { 'x-partner-signature': signature } };
  return createWebhookCapability('secret').parseWebhook(request);
}

test('indented JSON is verified against the raw body, and its status is dropped', () => {
  const result = parseWebhook(INDENTED_BODY, computeSignature(INDENTED_BODY));

  expect(result).toEqual({ status: 'verified', event: EVENT });
});

test.each([
  ['missing', undefined],
  ['empty', ''],
  ['truncated', computeSignature(INDENTED_BODY).slice(0, 64)],
  ['non-ASCII', 'é'.repeat(128)],
  ['repeated', [computeSignature(INDENTED_BODY), computeSignature(INDENTED_BODY)]],
  ['made with another secret', computeSignature(INDENTED_BODY, 'other')],
  ['of the re-serialized body', computeSignature(JSON.stringify(JSON.parse(INDENTED_BODY)))],
])('a signature that is %s is invalid', (_title, signature) => {
  expect(parseWebhook(INDENTED_BODY, signature)).toEqual({ status: 'invalid_signature' });
});

test.each([
  ['an unknown event type', '{"type":"invoice_created"}'],
  ['a reference that holds a slash', JSON.stringify({ ...EVENT, reference: 'a/b' })],
  ['text that is not JSON', 'ping'],
])('a signed body with %s is unsupported', (_title, body) => {
  expect(parseWebhook(body, computeSignature(body))).toEqual({ status: 'unsupported' });
});
