import { loadRequiredDocument } from '../../database/loadDocuments';
import type { Dependencies } from '../../dependencies';

export async function getPartnerFormStatus(
  { database, partner }: Dependencies,
  formId: string,
): Promise<string | undefined> {
  const { partnerFormId } = await loadRequiredDocument(database.cardForms.doc(formId));
  return (await partner.cardForms.getForm(partnerFormId))?.status;
}
