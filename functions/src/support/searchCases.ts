import {
  cleanPastedText,
  parsePhoneNumber,
  type OperationInput,
  type OperationOutput,
} from '@aljihu/contracts';
import type { Query } from 'firebase-admin/firestore';
import type { SupportContext } from '../api/context';
import type { Database } from '../database/createDatabase';
import { findDocument } from '../database/queryDocuments';
import type { CaseDocument } from '../database/supportCollections';
import { loadCasePage } from './loadCasePage';

// A reference that is read out over the phone often loses its prefix and hyphen.
const CASE_REFERENCE = /^(?:CS)?([0-9A-F]{8})$/;
const RECEIPT_REFERENCE = /^(?:ALJ)?([0-9A-F]{12})$/;

export async function searchCases(
  { database }: SupportContext,
  { query }: OperationInput<'searchCases'>,
): Promise<OperationOutput<'searchCases'>> {
  const caseQuery = await buildCaseQuery(database, query);
  return caseQuery ? loadCasePage(caseQuery, 'desc') : { cases: [] };
}

async function buildCaseQuery(
  { supportCases, transactions, users }: Database,
  text: string,
): Promise<Query<CaseDocument> | null> {
  const phoneNumber = parsePhoneNumber(text);
  if (phoneNumber.ok) {
    const user = await findDocument(users.where('phone', '==', phoneNumber.value));
    return user ? supportCases.where('userId', '==', user.id) : null;
  }

  const compactText = cleanPastedText(text)
    .toUpperCase()
    .replace(/[\s#-]/g, '');
  const receiptCode = RECEIPT_REFERENCE.exec(compactText)?.[1];
  if (receiptCode) {
    const transaction = await findDocument(
      transactions.where('reference', '==', `ALJ-${receiptCode}`),
    );
    return transaction ? supportCases.where('transactionId', '==', transaction.id) : null;
  }

  const caseCode = CASE_REFERENCE.exec(compactText)?.[1];
  return caseCode ? supportCases.where('reference', '==', `CS-${caseCode}`) : null;
}
