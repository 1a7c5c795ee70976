import type { OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadUser } from './loadUser';

export async function getProfile({
  database,
  userId,
}: WalletContext): Promise<OperationOutput<'getProfile'>> {
  return { profile: await loadUser(database, userId) };
}
