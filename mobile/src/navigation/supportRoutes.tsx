import type { AreaRoutes } from './routes';

export type SupportParams = {
  DisputeForm: { transactionId: string; kind: 'unauthorized' | 'not_delivered' };
  CaseStatus: { caseId: string };
  Cases: undefined;
};

export const supportRoutes: AreaRoutes = {};
