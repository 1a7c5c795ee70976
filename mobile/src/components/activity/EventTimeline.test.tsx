import { render, screen } from '@testing-library/react-native';
import { buildTransaction } from '../../testing/buildTransaction';
import { createScreenWrapper } from '../../testing/createScreenWrapper';
import { EventTimeline } from './EventTimeline';

const WAITING_STEP = 'Waiting for the result';

async function renderTimeline(status, eventTypes) {
  const events = eventTypes.map((type) => ({ type, createdAt: 0 }));
  render(<EventTimeline transaction={buildTransaction({ status, events })} />, {
    wrapper: createScreenWrapper().wrapper,
  });
  await screen.findByText('Payment confirmed');
}

test('a pending payment whose steps all succeeded ends on a waiting step', async () => {
  await renderTimeline('pending', ['confirmed']);

  expect(screen.getByText(WAITING_STEP)).toBeOnTheScreen();
});

test("a payment that waits for the bank's challenge gets no second waiting step", async () => {
  await renderTimeline('pending', ['confirmed', 'challenge_requested']);

  expect(screen.queryByText(WAITING_STEP)).toBeNull();
});

test('a successful payment has no waiting step', async () => {
  await renderTimeline('success', ['confirmed']);

  expect(screen.queryByText(WAITING_STEP)).toBeNull();
});
