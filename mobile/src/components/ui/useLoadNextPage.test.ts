import { renderHook, waitFor } from '@testing-library/react-native';
import { createScreenWrapper } from '../../testing/createScreenWrapper';
import { useLoadNextPage } from './useLoadNextPage';

test.each([
  [{}, 1],
  [{ hasNextPage: false }, 0],
  [{ isFetching: true }, 0],
  [{ isFetchNextPageError: true }, 0],
])('with query state %j, reaching the end makes %i requests', async (state, expectedCount) => {
  const query = { hasNextPage: true, fetchNextPage: jest.fn(), ...state };
  const { wrapper } = createScreenWrapper();
  const { result } = renderHook(() => useLoadNextPage(query), { wrapper });
  await waitFor(() => expect(result.current).not.toBeNull());

  result.current();

  expect(query.fetchNextPage).toHaveBeenCalledTimes(expectedCount);
});
