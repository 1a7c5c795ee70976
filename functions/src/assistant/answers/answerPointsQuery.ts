import type { AssistantReply } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import { loadSettings } from '../../settings/loadSettings';
import { createStatement } from '../conversation/replies';

export async function answerPointsQuery({
  database,
  userId,
}: WalletContext): Promise<AssistantReply> {
  const [account, { pointValueKobo }] = await Promise.all([
    database.pointsAccounts.doc(userId).get(),
    loadSettings(database),
  ]);
  const points = account.data()?.points ?? 0;
  return createStatement('points', { parameters: { points, valueKobo: points * pointValueKobo } });
}
