import type { Firestore } from 'firebase-admin/firestore';
import { createAccessCollections } from './accessCollections';
import { createAssistantCollections } from './assistantCollections';
import { createCardCollections } from './cardCollections';
import { createCoreCollections } from './coreCollections';
import { createPaymentCollections } from './paymentCollections';
import { createSupportCollections } from './supportCollections';

export type Database = { firestore: Firestore } & ReturnType<typeof createAccessCollections> &
  ReturnType<typeof createAssistantCollections> &
  ReturnType<typeof createCardCollections> &
  ReturnType<typeof createCoreCollections> &
  ReturnType<typeof createPaymentCollections> &
  ReturnType<typeof createSupportCollections>;

export function createDatabase(firestore: Firestore): Database {
  return {
    firestore,
    ...createAccessCollections(firestore),
    ...createAssistantCollections(firestore),
    ...createCardCollections(firestore),
    ...createCoreCollections(firestore),
    ...createPaymentCollections(firestore),
    ...createSupportCollections(firestore),
  };
}
