import { act, fireEvent } from '@testing-library/react-native';
import { measureRenders } from 'reassure';
import * as iconCircleModule from '../../components/ui/IconCircle';
import { storeTransaction } from '../../queries/transactionCache';
import { buildTransaction } from '../../testing/buildTransaction';
import { createScreenWrapper } from '../../testing/createScreenWrapper';
import { ActivityScreen } from './ActivityScreen';

const transactions = Array.from({ length: 10 }, (_, index) =>
  buildTransaction({ id: `transaction-${index}`, status: 'pending', createdAt: 1000 - index }),
);

function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

/** Reassure counts commits of the whole tree. Rows are counted by the one IconCircle of each. */
async function countRowRenders(runScenario) {
  const { platform, queryClient, wrapper } = createScreenWrapper();
  platform.firebase.interceptCalls('listTransactions', () => ({
    transactions,
    nextCursor: null,
    currentMonth: null,
  }));
  const iconCircleSpy = jest.spyOn(iconCircleModule, 'IconCircle');

  await measureRenders(<ActivityScreen />, {
    runs: 1,
    warmupRuns: 0,
    writeFile: false,
    wrapper,
    async scenario(screen) {
      expect(await screen.findAllByText('Ada Obi')).toHaveLength(transactions.length);
      await flushUpdates();
      iconCircleSpy.mockClear();
      await runScenario({ screen, queryClient });
      await flushUpdates();
    },
  });
  return iconCircleSpy.mock.calls.length;
}

beforeEach(() => jest.useFakeTimers());

test('render count: typing in search re-renders no row', async () => {
  const renderCount = await countRowRenders(({ screen }) => {
    for (const text of ['a', 'ad', 'ada']) {
      fireEvent.changeText(screen.getByLabelText('Search name, number or amount'), text);
    }
  });

  expect(renderCount).toBe(0);
});

test('render count: a status change re-renders one row', async () => {
  const renderCount = await countRowRenders(({ queryClient }) => {
    storeTransaction(queryClient, {
      transaction: { ...transactions[3], status: 'success', version: 2 },
    });
  });

  expect(renderCount).toBe(1);
});
