import type { AreaRoutes } from './routes';

export type AssistantParams = {
  Reminder: { itemId: string };
};

export const assistantRoutes: AreaRoutes = {};
