import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While isActive, the header button, Android's Back and the iOS swipe call onBack instead of
 * leaving the screen. Other navigation, such as replace and popTo, proceeds.
 */
export function useInterceptBack(
  isActive: boolean,
  onBack: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack(action);
    } else {
      navigation.dispatch(action);
    }
  });
}
