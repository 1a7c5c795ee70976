import { randomUUID } from 'node:crypto';
import { createDatabase } from '@aljihu/functions/src/database/createDatabase';
import type { Dependencies } from '@aljihu/functions/src/dependencies';
import { createHttpPartner } from '@aljihu/functions/src/partner/createHttpPartner';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_ENVIRONMENT } from '../environment/loopbackEnvironment';
import { SANDBOX_SECRET_KEY, SANDBOX_WEBHOOK_SECRET } from '../sandbox/credentials';
import { retryClosedTransactions } from './retryClosedTransactions';

interface DevServiceOptions {
  projectId: string;
  sandboxUrl: string;
  partnerTimeoutMs?: number;
}

/** Connects the production database, Auth and partner clients to the emulators and the sandbox. */
export function connectDevServices({
  projectId,
  sandboxUrl,
  partnerTimeoutMs = 10_000,
}: DevServiceOptions): Pick<Dependencies, 'database' | 'auth' | 'partner' | 'hashSecret'> {
  Object.assign(process.env, LOOPBACK_ENVIRONMENT);
  const serviceAccountId = `functions@${projectId}.iam.gserviceaccount.com`;
  const app = initializeApp({ projectId, serviceAccountId }, randomUUID());
  const firestore = getFirestore(app);
  retryClosedTransactions(firestore);
  return {
    database: createDatabase(firestore),
    auth: getAuth(app),
    partner: createHttpPartner({
      baseUrl: sandboxUrl,
      secretKey: SANDBOX_SECRET_KEY,
      webhookSecret: SANDBOX_WEBHOOK_SECRET,
      timeoutMs: partnerTimeoutMs,
    }),
    hashSecret: 'development-hash-secret',
  };
}
