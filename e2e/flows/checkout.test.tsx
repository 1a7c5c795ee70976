import { createPhoneNumber } from '@aljihu/dev/harness/builders/access';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { makePayment } from '@aljihu/dev/harness/builders/payments';
import { en } from '@aljihu/mobile/src/i18n/locales/en';
import { screen } from '@testing-library/react-native';
import { saveTrustedContact, signInWithPhone } from '../support/accessSteps';
import { backend } from '../support/backend';
import { confirmFeeSheet } from '../support/cardSteps';
import { pressControl } from '../support/controlSteps';
import { createEmulatorPlatform } from '../support/createEmulatorPlatform';
import { overrideResponse, renderAppWithCard, reviewAndConfirm } from '../support/paymentSteps';
import { renderApp, renderSignedInApp } from '../support/renderApp';

async function createLink() {
  const checkout = await backend.sandbox.createCheckout({ amountKobo: 400_000 });
  const request = { type: 'checkout', checkoutId: checkout.checkoutId } as const;
  return { ...checkout, request, url: `aljihu://checkout/${checkout.checkoutId}` };
}

test('a link that starts the app survives sign-in, recovery set-up and a first card', async () => {
  const link = await createLink();
  const platform = createEmulatorPlatform();
  platform.links.initialUrl = link.url;
  await renderApp(platform);

  await signInWithPhone(createPhoneNumber());
  await screen.findByText(en.access.firstRun.heading);
  await pressControl('Continue');
  await pressControl('Add a card');
  await confirmFeeSheet(platform);
  await saveTrustedContact();
  await screen.findByLabelText(/^Pay with Verve/);
  await reviewAndConfirm();

  expect(await screen.findByText(`₦4,000.00 was delivered to ${link.merchantName}.`)).toBeVisible();
});

test('an altered amount and merchant in an HTTPS link are ignored', async () => {
  const { checkoutId, merchantName, merchantReference } = await createLink();
  const { platform } = await renderAppWithCard();

  platform.links.receiveUrl(
    `https://${platform.config.checkoutLinkDomain}/checkout/${checkoutId}?amountKobo=100&merchantName=Other`,
  );
  await screen.findByText(merchantReference);
  await reviewAndConfirm();

  expect(await screen.findByText(`₦4,000.00 was delivered to ${merchantName}.`)).toBeVisible();
});

test('a reopened link shows its pending payment, and cannot be paid again', async () => {
  const link = await createLink();
  const { user, platform } = await renderAppWithCard();
  await backend.sandbox.injectFault({
    call: 'checkout_payment',
    effect: 'stay_pending',
    target: link.checkoutId,
  });
  await makePayment(user, link.request);

  platform.links.receiveUrl(link.url);

  await screen.findByText('Your payment: Pending');
  expect(screen.queryByLabelText('Continue')).toBeNull();
});

test('expired, paid, unknown and malformed links each get their own message', async () => {
  const [expiredLink, paidLink] = [await createLink(), await createLink()];
  await backend.sandbox.expireCheckout(expiredLink.checkoutId);
  await makePayment(await createUserWithCard(backend), paidLink.request);
  const { platform } = await renderAppWithCard();

  for (const [url, expectedTitle] of Object.entries({
    [expiredLink.url]: 'This link has expired',
    [paidLink.url]: 'Already paid',
    'aljihu://checkout/unknown': 'Link not found',
    'aljihu://checkout/a/../b': 'This link is broken',
  })) {
    platform.links.receiveUrl(url);
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  }
});

describe('Scan Pay', () => {
  async function renderScanner() {
    const platform = createEmulatorPlatform();
    overrideResponse(platform, 'getHomeSummary', { isScanPayEnabled: true });
    await renderSignedInApp(await createUserWithCard(backend), platform);
    await pressControl('Scan Pay');
    await pressControl('Allow the camera');
    await screen.findByText(/^Point the camera/);
    return platform.camera;
  }

  test('it is disabled with "Coming soon" by default', async () => {
    await renderAppWithCard();
    await screen.findByText('Rail balance');

    expect(screen.getByLabelText('Scan Pay, Coming soon')).toBeDisabled();
  });

  test("with its flag on, a link's QR code opens Checkout", async () => {
    const link = await createLink();
    const camera = await renderScanner();

    camera.scanQrCode(link.url);

    expect(await screen.findByText(link.merchantReference)).toBeVisible();
  });

  test('a QR code cannot open any other screen', async () => {
    const camera = await renderScanner();

    camera.scanQrCode('aljihu://devices');

    expect(await screen.findByText(/^That isn't an Aljihu payment code/)).toBeVisible();
  });
});
