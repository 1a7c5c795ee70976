import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// Reassure collects garbage before it measures, and Jest's workers start without --expose-gc.
setFlagsFromString('--expose-gc');
globalThis.gc = runInNewContext('gc');

// A phone drops an app's timers with its process. Here they outlive an unmounted App, the query
// cache's by 5 minutes, and would keep the worker from exiting.
const timers: NodeJS.Timeout[] = [];
const { setTimeout: setNodeTimeout, clearTimeout: clearNodeTimeout } = globalThis;

globalThis.setTimeout = (...parameters) => {
  const timer = setNodeTimeout(...parameters);
  timers.push(timer);
  return timer;
};

afterAll(() => timers.forEach((timer) => clearNodeTimeout(timer)));
