import type { DisputeKind } from '@aljihu/contracts';
import { SupportEffects } from '../components/support/SupportEffects';
import { CasesScreen } from '../screens/support/CasesScreen';
import { CaseStatusScreen } from '../screens/support/CaseStatusScreen';
import { DisputeFormScreen } from '../screens/support/DisputeFormScreen';
import { Stack, type AreaRoutes } from './routes';

export type SupportParams = {
  DisputeForm: { transactionId: string; kind: DisputeKind };
  CaseStatus: { caseId: string };
  Cases: undefined;
};

export const supportRoutes: AreaRoutes = {
  signedIn: (
    <>
      <Stack.Screen name="DisputeForm" component={DisputeFormScreen} />
      <Stack.Screen name="CaseStatus" component={CaseStatusScreen} />
      <Stack.Screen name="Cases" component={CasesScreen} />
    </>
  ),
  Effects: SupportEffects,
};
