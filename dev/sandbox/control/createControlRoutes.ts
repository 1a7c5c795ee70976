import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { cors } from 'hono/cors';
import { SANDBOX_SECRET_KEY } from '../credentials';
import type { SandboxState } from '../sandboxState';
import { runAndAwaitWebhooks } from '../webhooks';
import { controlHandlers } from './controlHandlers';

/** The browser preview may call the control API. Other web pages may not. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export function createControlRoutes(state: SandboxState): Hono {
  const routes = new Hono();
  routes.use(cors({ origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null) }));
  routes.use(bearerAuth({ token: SANDBOX_SECRET_KEY }));
  for (const [name, handleControl] of Object.entries(controlHandlers)) {
    routes.post(`/${name}`, async (context) => {
      const body: unknown = await context.req.json();
      const result = await runAndAwaitWebhooks(state, () => handleControl(state, body));
      return context.json({ result });
    });
  }
  return routes;
}
