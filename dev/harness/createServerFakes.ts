import type { Clock, Logger, PollScheduler } from '@aljihu/functions/src/dependencies';
import type {
  LiveActivityUpdate,
  PushMessage,
  PushSender,
} from '@aljihu/functions/src/notifications/PushSender';

interface ManualClock extends Clock {
  setTime: (timestamp: number) => void;
  /** Moves the clock forward without running scheduled polls. */
  skipTime: (durationMs: number) => void;
}

interface ScheduledPoll {
  transactionId: string;
  runAt: number;
}

interface ManualScheduler extends PollScheduler {
  /** In runAt order. Empty it to simulate lost tasks. */
  tasks: ScheduledPoll[];
  takeDueTask: (dueAt: number) => ScheduledPoll | undefined;
}

interface RecordingPushSender extends PushSender {
  pushes: (PushMessage & { token: string })[];
  liveActivityUpdates: (LiveActivityUpdate & { token: string })[];
}

interface RecordingLogger extends Logger {
  entries: { level: keyof Logger; message: string; fields: object }[];
}

export interface ServerFakes {
  clock: ManualClock;
  pollScheduler: ManualScheduler;
  pushSender: RecordingPushSender;
  logger: RecordingLogger;
}

function createManualClock(startAt: number): ManualClock {
  let currentTime = startAt;
  return {
    now: () => currentTime,
    setTime(timestamp) {
      currentTime = timestamp;
    },
    skipTime(durationMs) {
      currentTime += durationMs;
    },
  };
}

function createManualScheduler(): ManualScheduler {
  const scheduler: ManualScheduler = {
    tasks: [],
    schedulePoll(transactionId, runAt) {
      const index = scheduler.tasks.findLastIndex((task) => task.runAt <= runAt) + 1;
      scheduler.tasks.splice(index, 0, { transactionId, runAt });
      return Promise.resolve();
    },
    takeDueTask(dueAt) {
      const [task] = scheduler.tasks;
      return task && task.runAt <= dueAt ? scheduler.tasks.shift() : undefined;
    },
  };
  return scheduler;
}

function createRecordingPushSender(): RecordingPushSender {
  const sender: RecordingPushSender = {
    pushes: [],
    liveActivityUpdates: [],
    sendPush(token, message) {
      sender.pushes.push({ token: token.value, ...message });
      return Promise.resolve();
    },
    updateLiveActivity(token, update) {
      sender.liveActivityUpdates.push({ token, ...update });
      return Promise.resolve();
    },
  };
  return sender;
}

function createRecordingLogger(): RecordingLogger {
  const entries: RecordingLogger['entries'] = [];
  return {
    entries,
    info: (message, fields) => entries.push({ level: 'info', message, fields }),
    warn: (message, fields) => entries.push({ level: 'warn', message, fields }),
    error: (message, fields) => entries.push({ level: 'error', message, fields }),
  };
}

export function createServerFakes(startAt: number): ServerFakes {
  return {
    clock: createManualClock(startAt),
    pollScheduler: createManualScheduler(),
    pushSender: createRecordingPushSender(),
    logger: createRecordingLogger(),
  };
}
