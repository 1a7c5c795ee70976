import { fireEvent, screen } from '@testing-library/react-native';

export async function openChat() {
  fireEvent.press(await screen.findByLabelText('Assistant'));
}

export async function openHub() {
  await openChat();
  fireEvent.press(await screen.findByLabelText(/^Assistant hub/));
}

export async function sendChatMessage(text: string) {
  await openChat();
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  fireEvent.press(screen.getByLabelText('Send message'));
}
