import { createFakePlatform } from '@aljihu/dev/fakes/createFakePlatform';
import { act, renderHook } from '@testing-library/react-native';
import type { LifecycleState } from '../../platform/Platform';
import { PlatformContext } from '../../platform/usePlatform';
import { usePinCountdown } from './usePinCountdown';

function renderCountdown(initialState: LifecycleState = 'active') {
  const platform = createFakePlatform();
  platform.lifecycle.setState(initialState);
  const onHide = jest.fn();
  const { result } = renderHook(() => usePinCountdown(onHide), {
    wrapper: ({ children }) => <PlatformContext value={platform}>{children}</PlatformContext>,
  });
  return { result, onHide, lifecycle: platform.lifecycle };
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('counts down from 10', () => {
  const { result } = renderCountdown();

  advanceTime(3_000);

  expect(result.current).toBe(7);
});

test('hides the PIN after exactly 10 s', () => {
  const { onHide } = renderCountdown();

  advanceTime(9_999);
  expect(onHide).not.toHaveBeenCalled();
  advanceTime(1);
  expect(onHide).toHaveBeenCalledTimes(1);
});

test.each(['inactive', 'background'] as const)(
  'hides the PIN when the state becomes %s',
  (state) => {
    const { onHide, lifecycle } = renderCountdown();

    lifecycle.setState(state);

    expect(onHide).toHaveBeenCalledTimes(1);
  },
);

test('hides a PIN that arrives in the background', () => {
  expect(renderCountdown('background').onHide).toHaveBeenCalledTimes(1);
});

test('keeps a PIN that arrives while the iOS prompt is closing', () => {
  const { onHide, lifecycle } = renderCountdown('inactive');

  lifecycle.setState('active');

  expect(onHide).not.toHaveBeenCalled();
});
