import { MINUTE_MS } from '@aljihu/contracts';
import {
  fetchPin,
  issueCard,
  openCardForm,
  sendChallengedCharge,
  sendTransfer,
} from '@aljihu/functions/src/partner/testing/contractBuilders';
import { describe, expect, test } from 'vitest';
import { createCardNumber } from './testData';
import { createSandboxFixture } from './testing/createSandboxFixture';

const CARD_ENTRY = { cardNumber: createCardNumber(), expiry: '12/30', cvv: '123' };
const MARKUP = '<img src=x>';

async function fetchPage(url: string, fields?: Record<string, string>) {
  const response = await fetch(
    url,
    fields && { method: 'POST', body: new URLSearchParams(fields) },
  );
  return response.text();
}

test.each(['/v1/banks/list', '/control/listSms'])('%s needs the secret key', async (path) => {
  const { url } = await createSandboxFixture();

  expect((await fetch(url + path, { method: 'POST', body: '{}' })).status).toBe(401);
});

describe('card form', () => {
  test('a valid card leads to the return URL', async () => {
    const { formUrl } = await openCardForm(await createSandboxFixture());

    const page = await fetchPage(formUrl, {
      cardNumber: '4084 0840-8408 4081',
      expiry: '1/2031',
      cvv: '408',
    });

    expect(page).toContain('href="aljihu://card-form"');
  });

  test('a second submission keeps the first token', async () => {
    const fixture = await createSandboxFixture();
    const { formId, formUrl } = await openCardForm(fixture);
    const { cardToken } = await fixture.sandbox.completeCardForm(formUrl);

    await fetchPage(formUrl, CARD_ENTRY);

    expect(await fixture.partner.cardForms.getForm(formId)).toMatchObject({ card: { cardToken } });
  });

  test.each([
    [{ cardNumber: '4084' }, 'Enter the 16 to 19 digits'],
    [{ cardNumber: '4084084084084082' }, 'This card number has a mistake'],
    [{ expiry: '13/30' }, 'Enter the expiry date as MM/YY'],
    [{ expiry: '12/26' }, 'This card has expired'],
    [{ cvv: '12' }, 'Enter the 3 digits'],
  ])('the entry %j shows "%s"', async (fields, message) => {
    const { formUrl } = await openCardForm(await createSandboxFixture());

    expect(await fetchPage(formUrl, { ...CARD_ENTRY, ...fields })).toContain(message);
  });

  test('a form accepts no card after 30 minutes', async () => {
    const fixture = await createSandboxFixture();
    const { formUrl } = await openCardForm(fixture);
    fixture.clock.skipTime(30 * MINUTE_MS);

    expect(await fetchPage(formUrl, CARD_ENTRY)).toContain('This form has expired');
  });

  test('an unknown form gets an explanation', async () => {
    const { url } = await createSandboxFixture();

    expect(await fetchPage(`${url}/hosted/card-forms/unknown`)).toContain('no longer available');
  });
});

test.each([
  ['approved', 'succeeded'],
  ['cancelled', 'failed'],
])('a challenge that is %s on its page leaves the charge %s', async (result, status) => {
  const fixture = await createSandboxFixture();
  const { challengeUrl } = await sendChallengedCharge(fixture);

  await fetchPage(challengeUrl, { result });

  expect(await fixture.sandbox.listCharges()).toMatchObject([{ status }]);
});

test('a finished challenge returns to the app', async () => {
  const { challengeUrl } = await sendChallengedCharge(await createSandboxFixture());

  const page = await fetchPage(challengeUrl, { result: 'approved' });

  expect(page).toContain('href="aljihu://card-challenge"');
});

describe('issued card', () => {
  test('the PIN endpoint allows cross-origin requests', async () => {
    const { url } = await createSandboxFixture();

    const { headers } = await fetch(`${url}/hosted/card-pin`, { method: 'OPTIONS' });

    expect(headers.get('access-control-allow-origin')).toBe('*');
  });

  test('the PIN token and the details page expire', async () => {
    const fixture = await createSandboxFixture();
    const { cardToken } = await issueCard(fixture);
    const pinToken = await fixture.partner.issuedCards.createPinToken(cardToken);
    const detailsPage = await fixture.partner.issuedCards.createDetailsPage(cardToken);

    fixture.clock.skipTime(2 * MINUTE_MS);

    expect((await fetchPin(pinToken)).status).toBe(404);
    expect(await fetchPage(detailsPage.url)).toContain('This page has expired');
  });
});

describe('developer pages', () => {
  test('the merchant page creates a link and escapes its merchant name', async () => {
    const { url } = await createSandboxFixture();

    const page = await fetchPage(`${url}/merchant`, { merchantName: MARKUP, amount: '2k' });

    expect(page).toMatch(/₦2,000\.00.*&lt;img src=x&gt;.*aljihu:\/\/checkout\/chk_/s);
    expect(page).not.toContain(MARKUP);
  });

  test('the merchant page explains an invalid amount', async () => {
    const { url } = await createSandboxFixture();

    const page = await fetchPage(`${url}/merchant`, { merchantName: 'Shop', amount: '0' });

    expect(page).toContain('Enter an amount such as 4,500');
  });

  test('the inbox escapes SMS and push text', async () => {
    const { url, partner, sandbox } = await createSandboxFixture();
    await partner.sms.sendSms({ phoneNumber: '+2348031234567', text: MARKUP });
    await sandbox.addPush({ token: 'push-token', title: 'Paid', body: MARKUP, data: {} });

    expect((await fetchPage(`${url}/inbox`)).match(/&lt;img src=x&gt;/g)).toHaveLength(2);
  });

  test('the payments page settles a pending transfer', async () => {
    const fixture = await createSandboxFixture();
    const { request } = await sendTransfer(fixture, 'pending');

    await fetchPage(`${fixture.url}/payments/${request.reference}/settle`, {});

    expect(await fixture.sandbox.listDeliveries()).toMatchObject([{ status: 'succeeded' }]);
  });
});
