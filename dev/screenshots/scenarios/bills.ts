import { createUserWithCard } from '../../harness/builders/cards';
import { buyAirtime } from '../../harness/builders/payments';
import { createMeterNumber, createSmartcardNumber } from '../../sandbox/testData';
import type { Scenario } from '../Scenario';
import { fillField, pressButton, waitForText } from '../steps';

function createPowerScenario(outcome: 'keyChange' | 'lateToken', expectedText: string): Scenario {
  return {
    name: `power-${outcome}`,
    async run({ page, backend, openApp, captureScreen }) {
      await openApp({ user: await createUserWithCard(backend) });
      await pressButton(page, 'Power');
      await pressButton(page, /^Ikeja/);
      await fillField(page, 'Meter number', createMeterNumber(outcome));
      await pressButton(page, '₦5,000');
      await pressButton(page, 'Continue');
      await pressButton(page, /^Pay ₦/);
      await waitForText(page, expectedText);
      await captureScreen(`power-${outcome}`);
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'forms',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend);
      await buyAirtime(user);
      await openApp({ user });
      await pressButton(page, 'Airtime');
      await waitForText(page, 'Pay with');
      await captureScreen('airtime');
      await pressButton(page, 'Back');
      await pressButton(page, 'Add money');
      await waitForText(page, 'Pay with');
      await captureScreen('top-up');
      await pressButton(page, 'Back');
      await pressButton(page, 'Data');
      await fillField(page, 'Phone number', '0803 123 4567');
      await waitForText(page, '30 days');
      await captureScreen('data');
      await openApp({ user });
      await pressButton(page, 'Cable');
      await pressButton(page, 'GOtv');
      await fillField(page, 'Smartcard number', createSmartcardNumber());
      await waitForText(page, 'Your plan');
      await captureScreen('cable');
    },
  },
  {
    name: 'power',
    async run({ page, backend, openApp, captureScreen }) {
      await openApp({ user: await createUserWithCard(backend) });
      await pressButton(page, 'Power');
      await waitForText(page, 'Ikeja');
      await captureScreen('power-billers');
      await pressButton(page, /^Ikeja/);
      await fillField(page, 'Meter number', createMeterNumber('arrears'));
      await pressButton(page, '₦5,000');
      await waitForText(page, 'This meter owes');
      await captureScreen('power');
      await pressButton(page, 'Continue');
      await waitForText(page, 'Earns');
      await captureScreen('power-review');
      await pressButton(page, /^Pay ₦/);
      await waitForText(page, 'kWh');
      await captureScreen('power-token');
    },
  },
  createPowerScenario('keyChange', 'in this order'),
  createPowerScenario('lateToken', 'Token pending'),
];
