import type { OperationOutput } from '@aljihu/contracts';
import type { AuthContext } from '../api/context';
import { loadSettings } from '../settings/loadSettings';

export async function getSupportContact({
  database,
}: AuthContext): Promise<OperationOutput<'getSupportContact'>> {
  const { supportContact } = await loadSettings(database);
  return supportContact;
}
