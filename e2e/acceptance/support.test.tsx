import { formatCardLabel } from '@aljihu/contracts';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { backend } from '../support/backend';
import { openCardDetail } from '../support/cardSteps';
import { pressControl } from '../support/controlSteps';
import { renderSignedInApp } from '../support/renderApp';

test('acceptance 9: a dispute from a receipt freezes the card and blocks Unfreeze', async () => {
  const user = await createUserWithCard(backend);
  await sendTransfer(user);
  await renderSignedInApp(user);

  await pressControl('Activity');
  await pressControl(/₦2,000\.00, Successful/);
  await pressControl("I didn't make this");
  await pressControl("I don't recognise this payment");
  await pressControl('Open case and freeze card');

  expect(await screen.findByText('Your case is open')).toBeOnTheScreen();
  expect(screen.getByText(`${formatCardLabel(user.card)} is frozen`)).toBeOnTheScreen();

  await pressControl('Back');
  await pressControl('Back');
  await openCardDetail(user.card);

  // The native switch has different prop names on each platform.
  expect(screen.getByLabelText('Freeze card').props).toMatchObject(
    Platform.OS === 'ios' ? { value: true, disabled: true } : { on: true, enabled: false },
  );
  expect(screen.getByText(/can't unfreeze .* until its case is resolved/)).toBeOnTheScreen();
  await expect(user.client.unfreezeCard({ cardId: user.card.id })).rejects.toMatchObject({
    code: 'card_disputed',
  });
});
