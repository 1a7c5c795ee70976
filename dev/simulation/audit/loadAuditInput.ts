import type { Query } from 'firebase-admin/firestore';
import type { InProcessBackend } from '../../harness/startInProcessBackend';
import type { AuditInput, Journal } from './AuditInput';

async function loadAllDocuments<Document>(query: Query<Document>): Promise<Document[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

export async function loadAuditInput(
  { database, sandbox }: InProcessBackend,
  journal: Journal,
): Promise<AuditInput> {
  const ledgerEntries = (await database.ledgerEntries.get()).docs
    .map((snapshot) => ({ ...snapshot.data(), commitTime: snapshot.createTime.valueOf() }))
    .sort((first, second) => first.commitTime.localeCompare(second.commitTime));
  return {
    journal,
    ledgerEntries,
    transactions: await loadAllDocuments(database.transactions),
    rails: await loadAllDocuments(database.rails),
    pointsAccounts: await loadAllDocuments(database.pointsAccounts),
    pointsEntries: await loadAllDocuments(database.pointsEntries),
    partnerOperations: await sandbox.listOperations(),
    partnerLedger: await sandbox.listLedgerEntries(),
  };
}
