import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../Platform';
import { createUnsubscribe } from './createUnsubscribe';

function convertStatus(status: AppStateStatus): LifecycleState {
  return status === 'inactive' || status === 'background' ? status : 'active';
}

export const nativeLifecycle: AppLifecycle = {
  getState: () => convertStatus(AppState.currentState),
  subscribe: (listener) =>
    createUnsubscribe(
      AppState.addEventListener('change', (status) => listener(convertStatus(status))),
    ),
};
