import type { CaseDocument } from '../database/supportCollections';

export type CaseFields = Pick<CaseDocument, 'id' | 'category' | 'kind' | 'userId' | 'description'> &
  Partial<Pick<CaseDocument, 'transactionId' | 'deviceId' | 'frozenCardId' | 'amountKobo'>>;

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
