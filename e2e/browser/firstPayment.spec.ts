import { createPhoneNumber } from '@aljihu/dev/harness/builders/access';
import { createAccountNumber, createCardNumber, getHolderName } from '@aljihu/dev/sandbox/testData';
import { fillField, pressButton, waitForText } from '@aljihu/dev/screenshots/steps';
import access from '@aljihu/mobile/src/i18n/locales/yo/access.json' with { type: 'json' };
import activity from '@aljihu/mobile/src/i18n/locales/yo/activity.json' with { type: 'json' };
import cards from '@aljihu/mobile/src/i18n/locales/yo/cards.json' with { type: 'json' };
import common from '@aljihu/mobile/src/i18n/locales/yo/common.json' with { type: 'json' };
import payments from '@aljihu/mobile/src/i18n/locales/yo/payments.json' with { type: 'json' };
import { expect, test, type Page } from '@playwright/test';

const yo = { access, activity, cards, common, payments };

async function readInboxCode(page: Page, phoneNumber: string) {
  const smsText = await page.locator('.list-item', { hasText: `To ${phoneNumber}` }).innerText();
  return /\b\d{6}\b/.exec(smsText)![0];
}

test('a new user signs in, picks Yoruba, adds a card, sends ₦2,000 and opens the receipt', async ({
  page,
}) => {
  test.slow(true, 'Metro bundles the preview during the first page load');
  const phoneNumber = createPhoneNumber();
  const accountNumber = createAccountNumber();
  await page.goto('/');

  await test.step('sign in with the inbox code', async () => {
    await pressButton(page, 'Continue with phone number');
    await fillField(page, 'Phone number', phoneNumber);
    await pressButton(page, 'Send code');
    await page.getByLabel('6-digit code').fill(await readInboxCode(page, phoneNumber));
  });

  await test.step('pick Yoruba', async () => {
    await page.getByRole('radio', { name: 'Yorùbá' }).click();
    await pressButton(page, yo.common.continue);
  });

  await test.step('accept the card fee and set up recovery', async () => {
    await page.getByRole('button', { name: yo.payments.home.noCardTitle }).click();
    await pressButton(page, yo.cards.add.action);
    await page.getByRole('button', { name: yo.access.methods.contact }).click();
    await fillField(page, yo.access.contact.phone, createPhoneNumber());
    await pressButton(page, yo.access.contact.save);
    await pressButton(page, 'Touch sensor');
  });

  await test.step('add a card on the hosted form', async () => {
    const form = page.frameLocator('iframe[title="Hosted page"]');
    await form.getByLabel('Card number').fill(createCardNumber());
    await form.getByLabel('Expiry').fill('12/39');
    await form.getByLabel('CVV').fill('123');
    await form.getByRole('button', { name: 'Save card' }).click();
    await pressButton(page, 'Touch sensor');
  });

  await test.step('send ₦2,000', async () => {
    await pressButton(page, yo.payments.home.send);
    await fillField(page, yo.activity.fields.accountNumber, accountNumber);
    await pressButton(page, 'GTBank');
    await waitForText(page, getHolderName(accountNumber));
    await fillField(page, yo.activity.fields.amount, '2000');
    await pressButton(page, yo.common.continue);
    await fillField(page, yo.access.name.label, 'Fọláṣadé Adéyẹmí');
    await pressButton(page, yo.common.save);
    await pressButton(page, 'San ₦2,000.00');
    await pressButton(page, 'Touch sensor');
    await waitForText(page, yo.activity.statuses.success);
  });

  await test.step('open the receipt', async () => {
    await pressButton(page, yo.payments.result.openReceipt);
    await expect(page.getByText(/^ALJ-/)).toBeVisible();
    await expect(page.getByText(accountNumber, { exact: true })).toBeVisible();
  });
});
