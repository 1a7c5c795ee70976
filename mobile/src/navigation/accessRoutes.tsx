import type { AreaRoutes } from './routes';

export type AccessParams = {
  RecoverySetup: undefined;
  Devices: undefined;
  Help: undefined;
};

export const accessRoutes: AreaRoutes = {};
