import { shareAsync } from 'expo-sharing';
import { createRef } from 'react';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { expoSharing } from './expoSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test("text goes to React Native's share sheet", async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await expoSharing.shareText('Receipt');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Receipt' });
});

test.each(['/cache/receipt.png', 'file:///cache/receipt.png'])(
  'the capture %s is shared as a file URL',
  async (path) => {
    jest.mocked(captureRef).mockResolvedValue(path);

    await expoSharing.shareViewAsImage(createRef(), 'Share receipt');

    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/receipt.png',
      expect.objectContaining({ dialogTitle: 'Share receipt', mimeType: 'image/png' }),
    );
  },
);
