import { createHash } from 'node:crypto';
import type { CaseDocument } from '../database/supportCollections';

export type CaseFields = Pick<CaseDocument, 'id' | 'category' | 'kind' | 'userId' | 'description'> &
  Partial<Pick<CaseDocument, 'transactionId' | 'deviceId' | 'frozenCardId' | 'amountKobo'>>;

/** The id derives from its arguments, so a repeated attempt to open a case finds the first one. */
export function deriveCaseId(namespace: string, key: string): string {
  return createHash('sha256').update(`${namespace}:${key}`).digest('hex').slice(0, 32);
}

export function createCaseDocument(fields: CaseFields, now: number): CaseDocument {
  return {
    transactionId: null,
    deviceId: null,
    frozenCardId: null,
    amountKobo: null,
    ...fields,
    reference: `CS-${fields.id.slice(0, 8).toUpperCase()}`,
    status: 'open',
    isResolved: false,
    history: [{ status: 'open', message: null, agent: null, createdAt: now }],
    notes: [],
    openedAt: now,
    updatedAt: now,
  };
}
