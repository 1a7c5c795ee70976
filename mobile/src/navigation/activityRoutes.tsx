import type { AreaRoutes } from './routes';

export type ActivityParams = {
  Receipt: { transactionId: string };
};

export const activityRoutes: AreaRoutes = {};
