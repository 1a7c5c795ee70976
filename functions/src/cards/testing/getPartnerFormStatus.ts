import { requireDocument } from '../../database/loadDocuments';
import type { Dependencies } from '../../dependencies';

export async function getPartnerFormStatus(
  { database, partner }: Dependencies,
  formId: string,
): Promise<string | undefined> {
  const snapshot = await database.cardForms.doc(formId).get();
  const { partnerFormId } = requireDocument(snapshot.data(), snapshot.ref.path);
  return (await partner.cardForms.getForm(partnerFormId))?.status;
}
