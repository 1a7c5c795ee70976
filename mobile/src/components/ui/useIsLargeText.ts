import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.2;

/** True when the system's text size is too large for two texts to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
