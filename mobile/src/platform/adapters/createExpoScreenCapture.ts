import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import type { ScreenCapture } from '../Platform';

export function createExpoScreenCapture(): ScreenCapture {
  let blockCount = 0;
  return {
    blockCapture() {
      // The library allows capture again only when every key has been released.
      blockCount += 1;
      const key = `block-${blockCount}`;
      void preventScreenCaptureAsync(key);
      return () => void allowScreenCaptureAsync(key);
    },
  };
}
