import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from './getCollection';

export interface AssistantItemDocument {
  id: string;
  userId: string;
  kind: 'memory' | 'watch' | 'needs_confirm' | 'action_done';
  expiresAt: number;
  transactionId: string | null;
  completedAt: number | null;
  deleteAt: Date | null;
}

export interface AssistantCollections {
  assistantItems: Collection<AssistantItemDocument>;
}

export function createAssistantCollections(firestore: Firestore): AssistantCollections {
  return { assistantItems: getCollection<AssistantItemDocument>(firestore, 'assistantItems') };
}
