import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { SupportContext } from '../api/context';
import { loadCase } from './loadCase';
import { loadCaseDetail } from './loadCaseDetail';

export async function getCase(
  context: SupportContext,
  { caseId }: OperationInput<'getCase'>,
): Promise<OperationOutput<'getCase'>> {
  return loadCaseDetail(context, await loadCase(context.database, caseId));
}
