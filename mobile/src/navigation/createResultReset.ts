import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { StackParams } from './routes';

/** Returns the action that leaves only Result above Home, so that Back never returns to Review. */
export function createResultReset(
  params: StackParams['Result'],
): (state: NavigationState) => NavigationAction {
  return (state) =>
    CommonActions.reset({
      ...state,
      index: 1,
      // The first route keeps its key and nested state, so that no tab is mounted again.
      routes: [
        { ...state.routes[0], name: 'Tabs', params: { screen: 'Home' } },
        { name: 'Result', params },
      ],
    });
}
