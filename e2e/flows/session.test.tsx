import { createUser } from '@aljihu/dev/harness/builders/access';
import { screen } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { renderSignedInApp } from '../support/renderApp';

test('after a restart the app is still signed in, and the server accepts its calls', async () => {
  const user = await createUser(backend);
  const app = await renderSignedInApp(user);

  const { platform } = await app.restartApp();

  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
  await expect(
    platform.firebase.callFunction(
      'handleWalletCall',
      { operation: 'getProfile', input: {} },
      20_000,
    ),
  ).resolves.toMatchObject({ profile: { id: user.userId } });
});
