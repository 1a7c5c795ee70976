import type { ViewStyle } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useTheme } from './useTheme';

const BORDER_ALPHA = '33';

/** A tone's fill. The light fills are close to the page's background, so each has a faint border. */
export function useToneStyle(tone: Tone): ViewStyle {
  const { colors } = useTheme();
  return {
    backgroundColor: colors[`${tone}Fill`],
    borderWidth: 1,
    borderColor: colors[tone] + BORDER_ALPHA,
  };
}
