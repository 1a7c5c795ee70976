import { accessRoutes } from './accessRoutes';
import { activityRoutes } from './activityRoutes';
import { assistantRoutes } from './assistantRoutes';
import { cardsRoutes } from './cardsRoutes';
import { paymentsRoutes } from './paymentsRoutes';
import type { AreaRoutes } from './routes';
import { supportRoutes } from './supportRoutes';

export const AREAS: AreaRoutes[] = [
  accessRoutes,
  activityRoutes,
  assistantRoutes,
  cardsRoutes,
  paymentsRoutes,
  supportRoutes,
];
