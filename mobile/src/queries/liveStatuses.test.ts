import { ApiError, MINUTE_MS } from '@aljihu/contracts';
import { act, renderHook } from '@testing-library/react-native';
import { buildTransaction } from '../testing/buildTransaction';
import { createScreenWrapper } from '../testing/createScreenWrapper';
import { useLiveActivityRegistration } from './liveStatuses';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a token that arrives before its Transaction exists is sent again', async () => {
  const { platform, wrapper } = createScreenWrapper();
  const subscribeToToken = jest.spyOn(platform.liveActivity, 'subscribeToToken');
  const registerToken = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('not_found', 'the Transaction does not exist'))
    .mockResolvedValue({ transaction: buildTransaction({ status: 'pending' }) });
  platform.firebase.interceptCalls('registerLiveActivity', registerToken);
  renderHook(useLiveActivityRegistration, { wrapper });
  const [emitToken] = subscribeToToken.mock.lastCall;

  emitToken({ transactionId: 'transaction-1', token: 'token-1' });
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(registerToken).toHaveBeenCalledTimes(2);
});
