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
  return ({ routes: [tabsRoute] }) =>
    CommonActions.reset({
      index: 1,
      // The same key keeps the tabs mounted, so Home is not loaded again.
      routes: [
        { key: tabsRoute?.key, name: 'Tabs', params: { screen: 'Home' } },
        { name: 'Result', params },
      ],
    });
}
