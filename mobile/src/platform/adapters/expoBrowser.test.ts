import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { AppState } from 'react-native';
import { expoBrowser } from './expoBrowser';

jest.mock('expo-web-browser');

const FORM_URL = 'https://partner.example/form';

test.each([
  [{ type: 'success', url: 'aljihu://cards' }, 'redirected'],
  [{ type: WebBrowserResultType.DISMISS }, 'dismissed'],
  [{ type: WebBrowserResultType.CANCEL }, 'dismissed'],
] as const)('the session result %j is %s', async (result, expected) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result);

  expect(await expoBrowser.openSession(FORM_URL)).toBe(expected);
});

test("the session keeps no cookies and ends on the app's scheme", async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  await expoBrowser.openSession(FORM_URL);

  expect(openAuthSessionAsync).toHaveBeenCalledWith(FORM_URL, 'aljihu://', {
    preferEphemeralSession: true,
  });
});

test('a session requested while the app is inactive opens once it is active', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });
  AppState.currentState = 'inactive';
  const session = expoBrowser.openSession(FORM_URL);
  expect(openAuthSessionAsync).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  jest.mocked(AppState).addEventListener.mock.lastCall?.[1]('active');
  await session;

  expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
});
