import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import type { SelfieCamera } from '../Platform';
import { expoCamera } from './expoCamera';

jest.mock('./encodeSelfie', () => ({ encodeSelfie: async (uri: string) => `encoded ${uri}` }));

const { SelfieView, QrScannerView } = expoCamera;

function renderSelfieView() {
  const ref = createRef<SelfieCamera>();
  render(<SelfieView ref={ref} style={null} onReady={jest.fn()} onError={jest.fn()} />);
  return ref;
}

function renderScanner() {
  const onScan = jest.fn();
  render(<QrScannerView style={null} onScan={onScan} />);
  return onScan;
}

function scanCode(data: string) {
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data });
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('the selfie view uses the front camera', () => {
  renderSelfieView();

  expect(screen.UNSAFE_getByType(CameraView).props.facing).toBe('front');
});

test('takeSelfie returns the encoded photo', async () => {
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: 'photo.jpg', width: 3000, height: 4000, format: 'jpg' });
  const ref = renderSelfieView();

  expect(await ref.current?.takeSelfie()).toBe('encoded photo.jpg');
});

test('a code that stays in the frame is reported once', () => {
  const onScan = renderScanner();

  scanCode('first');
  scanCode('first');
  scanCode('second');

  expect(onScan.mock.calls).toEqual([['first'], ['second']]);
});

test('a code that returns to the frame is reported again', () => {
  const onScan = renderScanner();
  scanCode('first');

  jest.advanceTimersByTime(2_001);
  scanCode('first');

  expect(onScan).toHaveBeenCalledTimes(2);
});
