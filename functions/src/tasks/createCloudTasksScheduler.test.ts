import { json } from 'node:stream/consumers';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startLoopbackServer } from '../partner/testing/startLoopbackServer';
import { createCloudTasksScheduler } from './createCloudTasksScheduler';

/** Schedules one poll through the Admin SDK, and returns the request that a loopback server got. */
async function captureEnqueueRequest(transactionId, runAt) {
  const requests = [];
  const url = await startLoopbackServer(async (request, response) => {
    requests.push({ path: request.url, ...(await json(request)) });
    response.end('{}');
  });
  vi.stubEnv('CLOUD_TASKS_EMULATOR_HOST', new URL(url).host);
  const app = initializeApp(
    { projectId: 'demo-tasks', serviceAccountId: 'functions@demo-tasks.iam.gserviceaccount.com' },
    'tasks',
  );
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await deleteApp(app);
  });

  await createCloudTasksScheduler(getFunctions(app)).schedulePoll(transactionId, runAt);
  return requests[0];
}

test('the task goes to the queue of pollTransaction in europe-west1', async () => {
  const { path } = await captureEnqueueRequest('transaction-1', 0);

  expect(path).toBe('/projects/demo-tasks/locations/europe-west1/queues/pollTransaction/tasks');
});

test('the task is scheduled for runAt', async () => {
  const { task } = await captureEnqueueRequest('transaction-1', Date.parse('2027-01-11T08:01:00Z'));

  expect(task.scheduleTime).toBe('2027-01-11T08:01:00.000Z');
});

test('the task body holds only the transactionId', async () => {
  const { task } = await captureEnqueueRequest('transaction-1', 0);

  expect(JSON.parse(atob(task.httpRequest.body))).toEqual({
    data: { transactionId: 'transaction-1' },
  });
});
