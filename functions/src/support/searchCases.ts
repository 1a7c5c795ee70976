import {
  cleanPastedText,
  parsePhoneNumber,
  type OperationInput,
  type OperationOutput,
} from '@aljihu/contracts';
import type { Query } from 'firebase-admin/firestore';
import type { SupportContext } from '../api/context';
import type { Database } from '../database/createDatabase';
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
    const userId = await findFirstId(users.where('phone', '==', phoneNumber.value));
    return userId ? supportCases.where('userId', '==', userId) : null;
  }

  const compactText = cleanPastedText(text)
    .toUpperCase()
    .replace(/[\s#-]/g, '');
  const receiptCode = RECEIPT_REFERENCE.exec(compactText)?.[1];
  if (receiptCode) {
    const id = await findFirstId(transactions.where('reference', '==', `ALJ-${receiptCode}`));
    return id ? supportCases.where('transactionId', '==', id) : null;
  }

  const caseCode = CASE_REFERENCE.exec(compactText)?.[1];
  return caseCode ? supportCases.where('reference', '==', `CS-${caseCode}`) : null;
}

async function findFirstId(query: Query): Promise<string | undefined> {
  return (await query.select().limit(1).get()).docs[0]?.id;
}
