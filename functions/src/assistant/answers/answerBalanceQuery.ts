import type { AssistantReply } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import { createStatement } from '../conversation/replies';

export async function answerBalanceQuery({
  database,
  userId,
}: WalletContext): Promise<AssistantReply> {
  const rail = await database.rails.doc(userId).get();
  return createStatement('balance', { parameters: { balanceKobo: rail.data()?.balanceKobo ?? 0 } });
}
