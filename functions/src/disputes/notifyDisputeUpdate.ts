import type { CaseDocument } from '../database/supportCollections';
import type { Dependencies } from '../dependencies';
import { translateMessage } from '../i18n/translateMessage';
import { notifyUser } from '../notifications/notifyUser';
import { isDispute } from './disputeRecords';

/** The push omits the agent's message, because a push is readable on a locked phone. */
export async function notifyDisputeUpdate(
  dependencies: Dependencies,
  supportCase: CaseDocument,
): Promise<void> {
  if (!isDispute(supportCase)) {
    return;
  }
  const { id, userId, status, reference } = supportCase;
  await notifyUser(dependencies, userId, 'cases', (language) => ({
    title: translateMessage(language, `support.${status}.title`),
    body: translateMessage(language, `support.${status}.body`, { reference }),
    url: `aljihu://case/${id}`,
    collapseKey: id,
  }));
}
