import { ApiError } from '@aljihu/contracts';
import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { ConnectionError } from '../platform/ConnectionError';
import { createQueryClient } from './createQueryClient';

afterEach(() => onlineManager.setOnline(true));

test('an offline mutation fails instead of waiting for the network', async () => {
  onlineManager.setOnline(false);
  const mutationFn = () => Promise.reject(new ConnectionError('offline'));

  await expect(new MutationObserver(createQueryClient(), { mutationFn }).mutate()).rejects.toThrow(
    ConnectionError,
  );
});

test.each([
  [new ConnectionError('no answer'), 2],
  [new ApiError('not_found', 'no document'), 1],
])('a query that fails with %s is sent %i times', async (error, expectedCount) => {
  const queryFn = jest.fn().mockRejectedValue(error);

  await createQueryClient().prefetchQuery({ queryKey: ['home'], queryFn, retryDelay: 0 });

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});
