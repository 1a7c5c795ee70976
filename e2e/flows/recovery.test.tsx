import {
  createRecoveredDevice,
  createRecoveryPhrase,
  createUser,
  type TestUser,
} from '@aljihu/dev/harness/builders/access';
import { RECOVERY_METHOD_STORAGE_KEY } from '@aljihu/mobile/src/services/accessStorageKeys';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enterCode, openSetting, signInWithPhone, waitForCode } from '../support/accessSteps';
import { backend } from '../support/backend';
import { fillField, pressControl } from '../support/controlSteps';
import { renderApp, renderSignedInApp } from '../support/renderApp';

async function openSetup(methodLabel: RegExp) {
  const user = await createUser(backend, { recoveryMethod: 'none' });
  const { platform } = await renderSignedInApp(user);
  await openSetting('Account recovery, Not set up');
  await pressControl(methodLabel);
  return { user, platform };
}

async function fetchRecovery({ client }: TestUser) {
  return (await client.getRecoveryStatus({})).recovery;
}

describe('setting up a phrase', () => {
  const WORD_LABEL = /^Word \d+: /;

  async function readWords() {
    const cells = await screen.findAllByLabelText(WORD_LABEL);
    return cells.map((cell): string => cell.props.accessibilityLabel.replace(WORD_LABEL, ''));
  }

  async function submitWordCheck(words: string[]) {
    fireEvent.press(screen.getByLabelText("I've written them down"));
    for (const field of await screen.findAllByLabelText(/^Word \d+$/)) {
      const position = Number(field.props.accessibilityLabel.replace('Word ', ''));
      fireEvent.changeText(field, words[position - 1]);
    }
    fireEvent.press(screen.getByLabelText('Save recovery phrase'));
  }

  async function savePhrase() {
    const setup = await openSetup(/^Recovery phrase/);
    const words = await readWords();
    await submitWordCheck(words.map((word) => `${word.toUpperCase()} `));
    await screen.findByLabelText('Account recovery, Recovery phrase');
    return { ...setup, recoveryPhrase: words.join(' ') };
  }

  test('the words on screen recover the account', async () => {
    const { user, recoveryPhrase } = await savePhrase();

    const recoveredUser = await createRecoveredDevice(backend, { ...user, recoveryPhrase });

    expect(recoveredUser.userId).toBe(user.userId);
  });

  test('the phone stores the method and never the phrase', async () => {
    const { platform, recoveryPhrase } = await savePhrase();
    const { secureStorage, cacheStorage } = platform;

    expect(await secureStorage.getItem(RECOVERY_METHOD_STORAGE_KEY)).toBe('phrase');
    expect([...secureStorage.items, ...cacheStorage.items].join()).not.toContain(recoveryPhrase);
  });

  test('screen capture is blocked while the words show', async () => {
    const { platform } = await openSetup(/^Recovery phrase/);
    await readWords();

    expect(platform.screenCapture.isBlocked()).toBe(true);
  });

  test('the words hide when the app leaves the foreground', async () => {
    const { platform } = await openSetup(/^Recovery phrase/);
    await readWords();

    platform.lifecycle.setState('inactive');

    await waitFor(() => expect(screen.queryAllByLabelText(WORD_LABEL).length).toBe(0));
  });

  test('wrong words are marked', async () => {
    await openSetup(/^Recovery phrase/);

    await submitWordCheck((await readWords()).map((word) => `${word}x`));

    expect(await screen.findAllByText(/That isn't the word/)).toHaveLength(3);
  });

  test('Back from the word check shows the same phrase', async () => {
    await openSetup(/^Recovery phrase/);
    const words = await readWords();
    await pressControl("I've written them down");
    await screen.findByLabelText('Save recovery phrase');

    await pressControl('Back');

    expect(await readWords()).toEqual(words);
  });

  test('cancelling the prompt saves nothing', async () => {
    const { user, platform } = await openSetup(/^Recovery phrase/);
    platform.biometrics.result = 'cancelled';

    await submitWordCheck(await readWords());

    await waitFor(() => expect(platform.biometrics.prompts).toHaveLength(1));
    expect((await fetchRecovery(user)).method).toBe('none');
    expect(platform.firebase.countCalls('setRecoveryMethod')).toBe(0);
  });
});

describe('setting up a trusted contact', () => {
  test('a contact with several numbers saves the chosen one', async () => {
    const { user, platform } = await openSetup(/^Trusted contact/);
    const phoneNumbers = ['01 270 0000', '\u202A+234 803 111 2222\u202C', '0905-333-4444'];
    platform.contacts.result = { status: 'picked', name: 'Mama', phoneNumbers };

    await pressControl('Choose from contacts');
    await pressControl('0905 333 4444');
    fireEvent.press(screen.getByLabelText('Save trusted contact'));

    await screen.findByLabelText('Account recovery, Trusted contact');
    expect((await fetchRecovery(user)).contactLast4).toBe('4444');
  });

  test("the user's own number is refused before the prompt", async () => {
    const { user, platform } = await openSetup(/^Trusted contact/);

    const field = await screen.findByLabelText("Your contact's phone number");
    fireEvent.changeText(field, user.phoneNumber);
    fireEvent.press(screen.getByLabelText('Save trusted contact'));

    expect(await screen.findByText(/That is your own number/)).toBeOnTheScreen();
    expect(platform.biometrics.prompts).toEqual([]);
  });

  test('a denied permission links to the system settings', async () => {
    const { platform } = await openSetup(/^Trusted contact/);
    platform.contacts.result = { status: 'denied' };

    await pressControl('Choose from contacts');
    await pressControl('Open Settings');

    expect(platform.links.systemSettingsOpenCount).toBe(1);
  });
});

describe('recovering on a new phone', () => {
  async function submitPhrase({ phoneNumber }: TestUser, phrase: string) {
    await signInWithPhone(phoneNumber);
    await pressControl('Use my recovery phrase');
    await fillField('Your 12 words', phrase);
    fireEvent.press(screen.getByLabelText('Recover my account'));
  }

  test('the phrase signs in, and Devices explains the restriction', async () => {
    const user = await createUser(backend);
    await renderApp();

    await submitPhrase(user, user.recoveryPhrase);

    await openSetting('Devices');
    expect(await screen.findByText(/this phone has a lower spending limit/)).toBeOnTheScreen();
  });

  test("another account's phrase is refused", async () => {
    await renderApp();

    await submitPhrase(await createUser(backend), createRecoveryPhrase());

    expect(await screen.findByText(/isn't the recovery phrase/)).toBeOnTheScreen();
  });

  test('a retry after a lost response signs in', async () => {
    const user = await createUser(backend);
    const { platform } = await renderApp();
    const restoreResponses = platform.firebase.dropResponses('recoverWithPhrase');
    await submitPhrase(user, user.recoveryPhrase);
    await screen.findByText(/We couldn't reach Aljihu/);

    restoreResponses();
    fireEvent.press(screen.getByLabelText('Recover my account'));

    expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
  });

  test("the trusted contact's code signs in", async () => {
    const user = await createUser(backend, { recoveryMethod: 'contact' });
    await renderApp();
    await signInWithPhone(user.phoneNumber);

    await pressControl(/^Use my trusted contact/);
    await screen.findByText(new RegExp(`ending ${user.contactPhone.slice(-4)}`));
    enterCode(await waitForCode(user.contactPhone));

    expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
  });
});

describe('locking an account', () => {
  async function openLockForm({ phoneNumber }: TestUser) {
    await pressControl(/^Lost your phone\?/);
    await fillField("Your account's phone number", phoneNumber);
  }

  test('the phrase locks it from a signed-out phone', async () => {
    const user = await createUser(backend);
    await renderApp();

    await openLockForm(user);
    fireEvent.changeText(screen.getByLabelText('Your 12 words'), user.recoveryPhrase);
    fireEvent.press(screen.getByLabelText('Lock my account'));

    await screen.findByText('Your account is locked');
    await expect(fetchRecovery(user)).rejects.toMatchObject({ code: 'device_revoked' });
  });

  test("the contact's code locks it from a phone signed in to another account", async () => {
    const user = await createUser(backend, { recoveryMethod: 'contact' });
    await renderSignedInApp(await createUser(backend));
    await openSetting('Help');

    await openLockForm(user);
    fireEvent.press(screen.getByLabelText('Trusted contact'));
    fireEvent.changeText(screen.getByLabelText("Your contact's phone number"), user.contactPhone);
    fireEvent.press(screen.getByLabelText('Send code'));
    enterCode(await waitForCode(user.contactPhone));

    await screen.findByText('Your account is locked');
    await expect(fetchRecovery(user)).rejects.toMatchObject({ code: 'device_revoked' });
  });
});
