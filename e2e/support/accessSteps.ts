import { createPhoneNumber, readLatestCode } from '@aljihu/dev/harness/builders/access';
import { createAgent, findCase } from '@aljihu/dev/harness/builders/support';
import { fireEvent, screen } from '@testing-library/react-native';
import { backend } from './backend';
import { fillField, pressControl } from './controlSteps';
import type { EmulatorPlatform } from './createEmulatorPlatform';

export async function submitPhoneNumber(text: string): Promise<void> {
  await pressControl('Continue with phone number');
  await fillField('Phone number', text);
  fireEvent.press(screen.getByLabelText('Send code'));
}

/** Waits for a code screen, and returns the code in the latest SMS to phoneNumber. */
export async function waitForCode(phoneNumber: string): Promise<string> {
  await screen.findByLabelText('6-digit code');
  return readLatestCode(backend, phoneNumber);
}

export function enterCode(code: string): void {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

export async function signInWithPhone(phoneNumber: string): Promise<void> {
  await submitPhoneNumber(phoneNumber);
  enterCode(await waitForCode(phoneNumber));
}

export async function openSetting(label: string | RegExp): Promise<void> {
  await pressControl('Settings');
  await pressControl(label);
}

/** Completes RecoverySetup with a trusted contact. */
export async function saveTrustedContact(): Promise<void> {
  await pressControl(/^Trusted contact/);
  await fillField("Your contact's phone number", createPhoneNumber());
  await pressControl('Save trusted contact');
}

export function returnToForeground({ lifecycle }: EmulatorPlatform): void {
  lifecycle.setState('background');
  lifecycle.setState('active');
}

/** Approves, as a support agent, the escalated device of the account with phoneNumber. */
export async function approveEscalation(phoneNumber: string): Promise<void> {
  const agent = await createAgent(backend);
  const { id: caseId } = await findCase(agent, phoneNumber);
  await agent.client.resolveDeviceCase({ caseId, decision: 'approve', note: 'Checked by call' });
}
