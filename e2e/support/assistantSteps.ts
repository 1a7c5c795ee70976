import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressControl } from './controlSteps';

export async function openChat() {
  await pressControl('Assistant');
}

export async function openHub() {
  await openChat();
  await pressControl(/^Assistant hub/);
}

export async function sendChatMessage(text: string) {
  await openChat();
  await fillField('Message', text);
  fireEvent.press(screen.getByLabelText('Send message'));
}
