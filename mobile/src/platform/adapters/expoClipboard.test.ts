import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { expoClipboard } from './expoClipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

test('copyText writes the system clipboard', async () => {
  await expoClipboard.copyText('K7M2QX');

  expect(setStringAsync).toHaveBeenCalledWith('K7M2QX');
});

test('readText reads the system clipboard', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('0123456789 GTB');

  expect(await expoClipboard.readText()).toBe('0123456789 GTB');
});
