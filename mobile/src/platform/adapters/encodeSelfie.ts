import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const SELFIE_WIDTH_PIXELS = 640;
const JPEG_QUALITY = 0.7;

/** Returns the photo as a small base64 JPEG, and deletes both it and the resized copy. */
export async function encodeSelfie(photoUri: string): Promise<string> {
  try {
    const image = await ImageManipulator.manipulate(photoUri)
      .resize({ width: SELFIE_WIDTH_PIXELS })
      .renderAsync();
    const { uri, base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    new File(uri).delete();
    if (!base64) {
      throw new Error('saveAsync returned no base64 data');
    }
    return base64;
  } finally {
    new File(photoUri).delete();
  }
}
