import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { createExpoScreenCapture } from './createExpoScreenCapture';

jest.mock('expo-screen-capture');

test("releasing one block leaves another screen's block in place", () => {
  const screenCapture = createExpoScreenCapture();
  const releaseFirstBlock = screenCapture.blockCapture();
  screenCapture.blockCapture();

  releaseFirstBlock();

  expect(jest.mocked(preventScreenCaptureAsync).mock.calls).toEqual([['block-1'], ['block-2']]);
  expect(jest.mocked(allowScreenCaptureAsync).mock.calls).toEqual([['block-1']]);
});
