import { getRefusalStatus } from '@aljihu/functions/src/partner/wire/refusals';
import { Hono, type Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import * as z from 'zod';
import { createApiRoutes } from './api/createApiRoutes';
import { createControlRoutes } from './control/createControlRoutes';
import { runDueJobs } from './jobs';
import { createPageRoutes } from './pages/createPageRoutes';
import { RefusalError } from './RefusalError';
import type { SandboxState } from './sandboxState';

function createErrorResponse(error: Error, context: Context): Response {
  if (error instanceof HTTPException) return error.getResponse();
  if (error instanceof RefusalError) {
    return context.json({ code: error.code, message: error.message }, getRefusalStatus(error.code));
  }
  if (error instanceof z.ZodError || error instanceof SyntaxError) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    return context.json({ code: 'invalid_request', message }, 422);
  }
  console.error(error);
  return context.text('Internal Server Error', 500);
}

export function createSandboxApp(state: SandboxState): Hono {
  const app = new Hono();
  app.use((context, next) => {
    context.header('cache-control', 'no-store');
    runDueJobs(state);
    return next();
  });
  app.route('/', createApiRoutes(state));
  app.route('/control', createControlRoutes(state));
  app.route('/', createPageRoutes(state));
  app.onError(createErrorResponse);
  return app;
}
