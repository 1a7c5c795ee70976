import { createFakeStorage } from '@aljihu/dev/fakes/deviceFakes';
import * as ExpoLiveActivity from 'expo-live-activity';
import { createIosLiveActivity } from './createIosLiveActivity';

jest.mock('expo-live-activity');

const library = jest.mocked(ExpoLiveActivity);
const CONTENT = { transactionId: 't1', title: 'Power', subtitle: 'Processing', progress: 0.5 };
const STATE = { title: 'Power', subtitle: 'Processing', progressBar: { progress: 0.5 } };

beforeEach(() => {
  library.startActivity.mockReturnValue('activity1');
});

test('the first status starts an activity that opens the receipt', async () => {
  await createIosLiveActivity(createFakeStorage()).showStatus(CONTENT);

  expect(library.startActivity).toHaveBeenCalledWith(
    STATE,
    expect.objectContaining({ deepLinkUrl: 'receipt/t1' }),
  );
});

test('two concurrent statuses of one payment start one activity', async () => {
  const liveActivity = createIosLiveActivity(createFakeStorage());

  await Promise.all([liveActivity.showStatus(CONTENT), liveActivity.showStatus(CONTENT)]);

  expect(library.startActivity).toHaveBeenCalledTimes(1);
  expect(library.updateActivity).toHaveBeenCalledWith('activity1', STATE);
});

test('an activity is ended after the app restarts', async () => {
  const storage = createFakeStorage();
  await createIosLiveActivity(storage).showStatus(CONTENT);

  await createIosLiveActivity(storage).endStatus(CONTENT);

  expect(library.stopActivity).toHaveBeenCalledWith('activity1', STATE);
  expect(storage.items.size).toBe(0);
});

test('showStatus resolves when Live Activities are turned off', async () => {
  library.startActivity.mockImplementation(() => {
    throw new Error('Live Activities are not enabled');
  });

  await expect(
    createIosLiveActivity(createFakeStorage()).showStatus(CONTENT),
  ).resolves.toBeUndefined();
});

test("an activity's push token is reported with its transaction id", async () => {
  const liveActivity = createIosLiveActivity(createFakeStorage());
  const listener = jest.fn();
  liveActivity.subscribeToToken(listener);
  await liveActivity.showStatus(CONTENT);

  library.addActivityTokenListener.mock.lastCall?.[0]({
    activityID: 'activity1',
    activityName: 'ExpoLiveActivity',
    activityPushToken: 'ab12',
  });

  expect(listener).toHaveBeenCalledWith({ transactionId: 't1', token: 'ab12' });
});
