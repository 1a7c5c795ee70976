import { encodeSelfie } from './encodeSelfie';

const mockDeleteFile = jest.fn();
const mockSaveImage = jest.fn();
const mockResizeImage = jest.fn(() => ({
  renderAsync: async () => ({ saveAsync: mockSaveImage }),
}));

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => ({ resize: mockResizeImage }) },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => {
  mockSaveImage.mockResolvedValue({ uri: 'file:///small.jpg', base64: '/9j/' });
});

test('the selfie is resized before it is encoded', async () => {
  expect(await encodeSelfie('file:///photo.jpg')).toBe('/9j/');
  expect(mockResizeImage).toHaveBeenCalledWith({ width: 640 });
});

test('the photo and its resized copy are deleted', async () => {
  await encodeSelfie('file:///photo.jpg');

  expect(mockDeleteFile.mock.calls).toEqual([['file:///small.jpg'], ['file:///photo.jpg']]);
});

test('the photo is deleted when resizing fails', async () => {
  mockSaveImage.mockRejectedValue(new Error('No space left'));

  await expect(encodeSelfie('file:///photo.jpg')).rejects.toThrow('No space left');
  expect(mockDeleteFile).toHaveBeenCalledWith('file:///photo.jpg');
});
