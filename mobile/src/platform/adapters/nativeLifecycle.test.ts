import { AppState } from 'react-native';
import { nativeLifecycle } from './nativeLifecycle';

test.each([
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['active', 'active'],
  ['unknown', 'active'],
] as const)('the status %s is reported as %s', (status, expected) => {
  const listener = jest.fn();
  nativeLifecycle.subscribe(listener);

  jest.mocked(AppState).addEventListener.mock.lastCall?.[1](status);

  expect(listener).toHaveBeenCalledWith(expected);
});
