import {
  partnerEndpoints,
  type EndpointName,
  type EndpointRequest,
} from '@aljihu/functions/src/partner/wire/endpoints';
import { moneyRequestSchema } from '@aljihu/functions/src/partner/wire/moneySchemas';
import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { cors } from 'hono/cors';
import { PIN_ENDPOINT, redeemPinToken } from '../cards/issuedCards';
import { SANDBOX_SECRET_KEY } from '../credentials';
import { EFFECTS_AFTER_ACTION, EFFECTS_BEFORE_ACTION, takeFault } from '../faults';
import { getTargets } from '../operations/findOperations';
import type { SandboxState } from '../sandboxState';
import { runAndAwaitWebhooks } from '../webhooks';
import { createFaultResponse, type ApiContext } from './createFaultResponse';
import { endpointHandlers } from './endpointHandlers';

/** Returns the call and the targets by which a fault selects request. */
function getFaultScope(
  state: SandboxState,
  name: EndpointName,
  request: object,
): { call: string; targets: string[] } {
  const values = Object.values(request).filter((value) => typeof value === 'string');
  if (name === 'sendOperation') {
    const moneyRequest = moneyRequestSchema.parse(request);
    return { call: moneyRequest.kind, targets: [...values, ...getTargets(state, moneyRequest)] };
  }
  const operationTargets = values.flatMap((value) => state.operations.get(value)?.targets ?? []);
  return { call: name, targets: [...values, ...operationTargets] };
}

async function handleRequest<Name extends EndpointName>(
  state: SandboxState,
  context: ApiContext,
  name: Name,
  request: EndpointRequest<Name>,
): Promise<Response> {
  const scope = getFaultScope(state, name, request);
  const faultBefore = takeFault(state, { ...scope, effects: EFFECTS_BEFORE_ACTION });
  if (faultBefore) return createFaultResponse(context, faultBefore);

  const reply = await runAndAwaitWebhooks<object>(state, () =>
    endpointHandlers[name](state, request),
  );

  const faultAfter = takeFault(state, { ...scope, effects: EFFECTS_AFTER_ACTION });
  return faultAfter ? createFaultResponse(context, faultAfter) : context.json(reply);
}

/** The partner's API, as docs/partner-openapi.json describes it. */
export function createApiRoutes(state: SandboxState): Hono<{ Bindings: HttpBindings }> {
  const routes = new Hono<{ Bindings: HttpBindings }>();
  routes.use('/v1/*', bearerAuth({ token: SANDBOX_SECRET_KEY }));
  for (const name of Object.keys(partnerEndpoints) as EndpointName[]) {
    const { path, request } = partnerEndpoints[name];
    routes.post(path, async (context) =>
      handleRequest(state, context, name, request.parse(await context.req.json())),
    );
  }
  routes.use(PIN_ENDPOINT.path, cors());
  routes.post(PIN_ENDPOINT.path, async (context) => {
    const { token } = PIN_ENDPOINT.request.parse(await context.req.json());
    return context.json({ pin: redeemPinToken(state, token) });
  });
  return routes;
}
