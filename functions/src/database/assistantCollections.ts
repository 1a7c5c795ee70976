import type { AssistantItem } from '@aljihu/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from './getCollection';

export type AssistantItemDocument = AssistantItem & {
  userId: string;
  /** The memories and the reminder that the item was made from. Forgetting one deletes the item. */
  sourceItemIds: string[];
  /** Null for memories and recurring reminders, which stay until they are forgotten. */
  deleteAt: Date | null;
};

interface AssistantCollections {
  assistantItems: Collection<AssistantItemDocument>;
}

export function createAssistantCollections(firestore: Firestore): AssistantCollections {
  return { assistantItems: getCollection(firestore, 'assistantItems') };
}
