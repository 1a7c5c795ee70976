import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { fillField, pressControl } from '../support/controlSteps';
import { renderSignedInApp } from '../support/renderApp';

async function openHomeAfterTransfer() {
  const user = await createUserWithCard(backend);
  const transfer = await sendTransfer(user);
  const { platform } = await renderSignedInApp(user);
  await screen.findByText(transfer.targetName);
  return { platform, transfer };
}

test('acceptance 11: offline, Activity shows cached entries and Send cannot continue', async () => {
  const { platform, transfer } = await openHomeAfterTransfer();
  platform.network.setOnline(false);

  await pressControl('Activity');
  await screen.findByLabelText('Search name, number or amount');
  expect(await screen.findByText(transfer.targetName)).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  await pressControl('Home');
  await pressControl('Send');
  expect(await screen.findByLabelText('Continue')).toBeDisabled();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test("acceptance 11: Review's confirm control is disabled while offline", async () => {
  const { platform, transfer } = await openHomeAfterTransfer();
  await pressControl('Send');
  await pressControl(new RegExp(`${transfer.targetName}.*GTBank`));
  await fillField('Amount', '500');
  await pressControl('Continue');
  await waitFor(() => expect(screen.getByLabelText('Pay ₦500.00')).toBeEnabled());

  platform.network.setOnline(false);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pay ₦500.00')).toBeDisabled();
});
