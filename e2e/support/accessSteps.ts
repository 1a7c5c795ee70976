import { readLatestCode } from '@aljihu/dev/harness/builders/access';
import { fireEvent, screen } from '@testing-library/react-native';
import { backend } from './backend';

/** Goes from Welcome to the Code screen, and returns the code that the SMS holds. */
export async function requestCode(phoneNumber: string, typedText = phoneNumber): Promise<string> {
  fireEvent.press(await screen.findByLabelText('Continue with phone number'));
  fireEvent.changeText(await screen.findByLabelText('Phone number'), typedText);
  fireEvent.press(screen.getByLabelText('Send code'));
  await screen.findByLabelText('6-digit code');
  return readLatestCode(backend, phoneNumber);
}

export function enterCode(code: string): void {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

export async function signInWithPhone(phoneNumber: string): Promise<void> {
  enterCode(await requestCode(phoneNumber));
}

export async function openSetting(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText('Settings'));
  fireEvent.press(await screen.findByLabelText(label));
}
