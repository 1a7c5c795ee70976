import {
  createUserWithCard,
  createUserWithIssuedCard,
  type TestUserWithCard,
} from '@aljihu/dev/harness/builders/cards';
import { sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { openCardDetail } from '../support/cardSteps';
import { fillField, pressControl, pressSheetButton } from '../support/controlSteps';
import { renderSignedInApp } from '../support/renderApp';

async function renderCardDetail(prepareUser?: (user: TestUserWithCard) => Promise<unknown>) {
  const user = await createUserWithCard(backend);
  await prepareUser?.(user);
  const { platform } = await renderSignedInApp(user);
  await openCardDetail(user.card);
  const fetchCard = async () => (await user.client.listCards({})).cards[0];
  return { user, platform, fetchCard };
}

async function renderIssuedCardDetail() {
  const user = await createUserWithIssuedCard(backend);
  const { platform } = await renderSignedInApp(user);
  await openCardDetail(user.issuedCard);
  return { platform, card: user.issuedCard };
}

function freezeCard({ client, card }: TestUserWithCard) {
  return client.freezeCard({ cardId: card.id });
}

function setFreezeSwitch(isFrozen: boolean) {
  fireEvent(screen.getByLabelText('Freeze card'), 'valueChange', isFrozen);
}

async function savePaymentLimit(text: string) {
  await pressControl(/^Limits/);
  await fillField('Limit for one payment', text);
  await pressControl('Save limits');
}

test('freezing needs no prompt', async () => {
  const { platform, fetchCard } = await renderCardDetail();

  setFreezeSwitch(true);

  await screen.findByText('Frozen');
  expect(await fetchCard()).toMatchObject({ frozen: true });
  expect(platform.biometrics.prompts).toEqual([]);
});

test('a freeze that does not reach the server is reported, and the card is not marked frozen', async () => {
  const { platform } = await renderCardDetail();
  platform.firebase.dropRequests('freezeCard');

  setFreezeSwitch(true);

  expect(await screen.findByText(/We couldn't reach Aljihu/)).toBeOnTheScreen();
  expect(screen.queryByText('Frozen')).toBeNull();
});

test('unfreezing follows the prompt', async () => {
  const { platform, fetchCard } = await renderCardDetail(freezeCard);

  setFreezeSwitch(false);

  await screen.findByText('Card unfrozen');
  expect(await fetchCard()).toMatchObject({ frozen: false });
  expect(platform.biometrics.prompts).toHaveLength(1);
});

test('a cancelled prompt leaves the card frozen', async () => {
  const { platform, fetchCard } = await renderCardDetail(freezeCard);
  platform.biometrics.result = 'cancelled';

  setFreezeSwitch(false);

  await waitFor(() => expect(platform.biometrics.prompts).toHaveLength(1));
  expect(await fetchCard()).toMatchObject({ frozen: true });
  expect(platform.firebase.countCalls('unfreezeCard')).toBe(0);
});

test('a saved nickname appears on the tile', async () => {
  await renderCardDetail();

  await pressControl(/^Nickname/);
  await fillField('Card nickname', ' Owó  ọjà ');
  await pressSheetButton('Save');

  expect(await screen.findByLabelText(/^Owó ọjà, First Bank/)).toBeOnTheScreen();
});

test('a nickname that holds a card number is not sent', async () => {
  const { platform, user } = await renderCardDetail();

  await pressControl(/^Nickname/);
  await fillField('Card nickname', user.cardNumber);
  await pressSheetButton('Save');

  expect(await screen.findByText(/Remove the card number/)).toBeOnTheScreen();
  expect(platform.firebase.countCalls('renameCard')).toBe(0);
});

test('removing the only card returns to the empty list', async () => {
  const { fetchCard } = await renderCardDetail();

  await pressControl('Remove card');
  await pressSheetButton('Remove');

  expect(await screen.findByText('Add your first card')).toBeOnTheScreen();
  expect(await fetchCard()).toBeUndefined();
});

test('an expired card is marked', async () => {
  const user = await createUserWithCard(backend);
  const { platform } = await renderSignedInApp(user);
  const cardList = await user.client.listCards({});
  platform.firebase.interceptCalls('listCards', () =>
    Promise.resolve({ ...cardList, cards: [{ ...user.card, expiryYear: 2025 }] }),
  );

  await pressControl('Cards');

  expect(await screen.findByLabelText(/^First Bank, Verve.*, Expired$/)).toBeOnTheScreen();
});

test("Limits shows today's usage", async () => {
  await renderCardDetail((user) => sendTransfer(user, { amountKobo: 200_000 }));

  await pressControl(/^Limits/);

  expect(await screen.findByText('₦2,100.00 of ₦50,000.00 used')).toBeOnTheScreen();
});

test('lowering a limit needs no prompt, and shows on return', async () => {
  const { platform } = await renderCardDetail();

  await savePaymentLimit('5k');

  expect(await screen.findByText('₦5,000.00 a payment ₦50,000.00 a day')).toBeOnTheScreen();
  expect(platform.biometrics.prompts).toEqual([]);
});

test('a limit below the minimum shows its error beside the field', async () => {
  await renderCardDetail();

  await savePaymentLimit('49.99');

  expect(await screen.findByText('A limit must be at least ₦50.00.')).toBeOnTheScreen();
});

test("a funding card's Show PIN row says that only the bank knows it", async () => {
  await renderCardDetail();

  expect(screen.getByText("Only your bank knows this card's PIN")).toBeOnTheScreen();
});

test("Show PIN shows the partner's PIN after the prompt, and blocks screen capture", async () => {
  const { platform, card } = await renderIssuedCardDetail();
  const partnerCards = await backend.sandbox.listIssuedCards();
  const { pin } = partnerCards.findLast((partnerCard) => partnerCard.card.last4 === card.last4)!;

  await pressControl(/^Show PIN/);

  expect(await screen.findByLabelText(`Your PIN is ${[...pin].join(' ')}`)).toBeOnTheScreen();
  expect(platform.biometrics.prompts).toHaveLength(1);
  await waitFor(() => expect(platform.screenCapture.isBlocked()).toBe(true));
});

test('a cancelled prompt requests no PIN', async () => {
  const { platform } = await renderIssuedCardDetail();
  platform.biometrics.result = 'cancelled';

  await pressControl(/^Show PIN/);

  await waitFor(() => expect(platform.biometrics.prompts).toHaveLength(1));
  await screen.findByText('Shown for 10 seconds');
  expect(platform.firebase.countCalls('createCardPinToken')).toBe(0);
});

test('the PIN stays hidden after the app returns from the background', async () => {
  const { platform } = await renderIssuedCardDetail();
  await pressControl(/^Show PIN/);
  await waitFor(() => expect(platform.screenCapture.isBlocked()).toBe(true));

  platform.lifecycle.setState('background');
  platform.lifecycle.setState('active');

  // The timeout is shorter than the PIN's own 10 s.
  await waitFor(() => expect(screen.queryByText('Your card PIN')).toBeNull(), { timeout: 5_000 });
});

test("Card details opens the partner's page after the prompt", async () => {
  const { platform } = await renderIssuedCardDetail();

  await pressControl(/^Card details/);

  await waitFor(() => expect(platform.browser.openedUrls[0]).toContain('/hosted/card-details/'));
  expect(platform.biometrics.prompts).toHaveLength(1);
});
