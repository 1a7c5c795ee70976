import type { SandboxState } from './sandboxState';

/** Schedules run on the sandbox's clock, which a test can advance without waiting. */
export function scheduleJob(state: SandboxState, delayMs: number, run: () => void): void {
  const dueAt = state.clock.now() + delayMs;
  const index = state.jobs.findLastIndex((job) => job.dueAt <= dueAt) + 1;
  state.jobs.splice(index, 0, { dueAt, run });
}

export function runDueJobs(state: SandboxState): void {
  while (state.jobs[0] !== undefined && state.jobs[0].dueAt <= state.clock.now()) {
    state.jobs.shift()?.run();
  }
}
