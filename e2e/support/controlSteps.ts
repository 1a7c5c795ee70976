import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(label: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
  fireEvent.press(screen.getByLabelText(label));
}

export async function pressSheetButton(label: string): Promise<void> {
  fireEvent.press(within(await screen.findByTestId('bottom-sheet')).getByLabelText(label));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function pressAndroidBack(): void {
  DeviceEventEmitter.emit('hardwareBackPress');
}
