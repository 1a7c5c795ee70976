import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import interExtraBold from '../../../assets/fonts/Inter-ExtraBold.ttf';
import interRegular from '../../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../../assets/fonts/Inter-SemiBold.ttf';

/** Each weight is its own family, because Android ignores fontWeight for a font loaded from a file. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    'Inter-Regular': interRegular,
    'Inter-SemiBold': interSemiBold,
    'Inter-ExtraBold': interExtraBold,
  });
}
