import type { EndpointRequest } from '@aljihu/functions/src/partner/wire/endpoints';
import { HTTPException } from 'hono/http-exception';
import { scheduleJob } from './jobs';
import type { SandboxState } from './sandboxState';
import { getNumberOutcome, OUTCOME_DELAY_MS } from './testData';

export function sendSms(state: SandboxState, message: EndpointRequest<'sendSms'>): void {
  const outcome = getNumberOutcome(message.phoneNumber);
  if (outcome === 'smsFails') throw new HTTPException(503);
  scheduleJob(state, outcome === 'smsSlow' ? OUTCOME_DELAY_MS : 0, () => {
    state.smsMessages.push({ ...message, createdAt: state.clock.now() });
  });
}
