import { POINTS_PAGE_SIZE } from '@aljihu/contracts';
import { createUser } from '@aljihu/dev/harness/builders/access';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { buyAirtime, earnInvitePoints } from '@aljihu/dev/harness/builders/payments';
import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { fillField, pressControl } from '../support/controlSteps';
import { overrideResponse } from '../support/paymentSteps';
import { renderSignedInApp } from '../support/renderApp';

async function renderAppWith100Points() {
  const user = await createUserWithCard(backend);
  const purchase = await buyAirtime(user, { amountKobo: 1_000_000 });
  return { user, purchase, ...(await renderSignedInApp(user)) };
}

async function renderPointsOfNewUser() {
  const user = await createUser(backend);
  const app = await renderSignedInApp(user);
  await pressControl('0 points');
  return { user, ...app };
}

async function enterInviteCode(inviteCode: string) {
  await pressControl("Enter a friend's code");
  await fillField(/^Invite code/, inviteCode);
  await pressControl('Save');
}

test("the value follows the server's pointValueKobo", async () => {
  const { platform } = await renderAppWith100Points();
  overrideResponse(platform, 'getPointsSummary', { pointValueKobo: 250 });

  await pressControl('100 points');

  expect(await screen.findByText('₦250.00')).toBeOnTheScreen();
});

test('a redemption goes through Review and moves points to the Rail', async () => {
  await renderAppWith100Points();
  await pressControl('100 points');
  await pressControl('Redeem to Rail');
  await fillField('Points to redeem', '60');
  await pressControl('Continue');

  await pressControl('Redeem ₦60.00');
  await pressControl('Done');

  await screen.findByLabelText('40 points');
  expect(screen.getByText('₦60.00')).toBeVisible();
});

test('a cashback entry opens its receipt', async () => {
  const { purchase } = await renderAppWith100Points();
  await pressControl('100 points');

  await pressControl(/^Cashback, Airtime/);

  expect(await screen.findByText(purchase.reference)).toBeOnTheScreen();
});

test('a source chip limits the history to that source', async () => {
  const { user } = await renderAppWith100Points();
  await screen.findByLabelText('100 points');
  await earnInvitePoints(backend, user);
  await pressControl('100 points');

  await pressControl('Invites +100');

  await screen.findByText('Invited a friend');
  expect(screen.queryByLabelText(/^Cashback, Airtime/)).toBeNull();
});

test('the history pages to its end', async () => {
  const user = await createUserWithCard(backend);
  for (let index = 0; index <= POINTS_PAGE_SIZE; index += 1) {
    await buyAirtime(user, { amountKobo: 10_000 });
  }
  await renderSignedInApp(user);
  await pressControl('21 points');

  await pressControl('Show more');

  await waitFor(() => expect(screen.queryByLabelText('Show more')).not.toBeOnTheScreen());
});

test('the invite code can be copied', async () => {
  const { user, platform } = await renderPointsOfNewUser();

  await pressControl('Copy invite code');

  expect(platform.clipboard.text).toBe(user.inviteCode);
});

test('the invite code can be shared', async () => {
  const { user, platform } = await renderPointsOfNewUser();

  await pressControl('Share');

  expect(platform.sharing.sharedTexts).toEqual([expect.stringContaining(user.inviteCode)]);
});

test("a friend's code can be entered before the first payment", async () => {
  const inviter = await createUser(backend);
  await renderPointsOfNewUser();

  await enterInviteCode(inviter.inviteCode.toLowerCase());

  expect(await screen.findByText('Invite code saved')).toBeOnTheScreen();
});

test("the user's own code is refused", async () => {
  const { user } = await renderPointsOfNewUser();

  await enterInviteCode(user.inviteCode);

  expect(await screen.findByText(/^That is your own code/)).toBeOnTheScreen();
});
