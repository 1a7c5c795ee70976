import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import type { Context } from 'hono';
import type { Fault } from '../faults';
import { RefusalError } from '../RefusalError';

export type ApiContext = Context<{ Bindings: HttpBindings }>;

export function createFaultResponse(context: ApiContext, fault: Fault): Response {
  switch (fault.effect) {
    case 'timeout_before':
    case 'timeout_after':
      // Nothing is written, so the connection stays open until the client's timeout.
      return RESPONSE_ALREADY_SENT;
    case 'reset_before':
    case 'reset_after':
      context.env.incoming.socket.resetAndDestroy();
      return RESPONSE_ALREADY_SENT;
    case 'rate_limited':
      return context.text('Too Many Requests', 429, {
        'retry-after': String(fault.retryAfterSeconds),
      });
    case 'malformed':
      return context.body('{"status":"succ', 200, { 'content-type': 'application/json' });
    case 'reject':
      throw new RefusalError(fault.reason ?? 'invalid_request', 'Injected fault: reject');
    case 'not_found':
      throw new RefusalError('not_found', 'Injected fault: not_found');
    default:
      return context.text('Bad Gateway', 502);
  }
}
