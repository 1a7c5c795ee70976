import { androidLiveActivity } from './androidLiveActivity';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');
const CONTENT = { transactionId: 't1', title: 'Power', subtitle: 'Processing', progress: 0.5 };

test('each update has the transaction id as its identifier, so it replaces the last', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: true });

  await androidLiveActivity.showStatus(CONTENT);

  expect(library.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 't1',
    content: { title: 'Power', body: 'Processing', data: { url: 'aljihu://receipt/t1' } },
    trigger: { channelId: 'payment-status' },
  });
});

test('nothing is posted when notifications are denied', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: false });

  await androidLiveActivity.showStatus(CONTENT);

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('the result replaces a status that is still shown', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([{ request: { identifier: 't1' } }]);

  await androidLiveActivity.endStatus({ ...CONTENT, subtitle: 'Paid' });

  expect(library.scheduleNotificationAsync.mock.lastCall[0].content.body).toBe('Paid');
});

test('the result does not bring back a status that the user dismissed', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([]);

  await androidLiveActivity.endStatus(CONTENT);

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});
