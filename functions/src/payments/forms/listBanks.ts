import type { OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import { loadBanks } from '../../catalog/loadCatalog';

export async function listBanks(context: WalletContext): Promise<OperationOutput<'listBanks'>> {
  return { banks: await loadBanks(context) };
}
