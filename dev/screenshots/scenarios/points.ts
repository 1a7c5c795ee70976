import { createUser } from '../../harness/builders/access';
import { createUserWithCard } from '../../harness/builders/cards';
import {
  buyAirtime,
  buyPower,
  earnInvitePoints,
  redeemPoints,
} from '../../harness/builders/payments';
import type { Scenario } from '../Scenario';
import { pressButton, waitForText } from '../steps';

export const scenarios: Scenario[] = [
  {
    name: 'history',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend);
      await buyAirtime(user, { amountKobo: 1_500_000 });
      await redeemPoints(user, 50);
      await earnInvitePoints(backend, user);
      await buyPower(user, { amountKobo: 1_000_000 });
      await openApp({ user });
      await pressButton(page, '250 points');
      await waitForText(page, 'Invite friends');
      await captureScreen('points', { height: 1100 });
      await pressButton(page, 'Redeem to Rail');
      await captureScreen('redeem');
      await pressButton(page, 'Continue');
      await waitForText(page, 'Your points become');
      await captureScreen('review');
    },
  },
  {
    name: 'new-user',
    async run({ page, backend, openApp, captureScreen }) {
      await openApp({ user: await createUser(backend) });
      await pressButton(page, '0 points');
      await waitForText(page, 'No points here yet');
      await captureScreen('empty', { height: 1100 });
      await pressButton(page, "Enter a friend's code");
      await captureScreen('invite-code');
    },
  },
];
