import type { OperationOutput, RecoveryStatus } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import type { RecoveryCredentialDocument } from '../database/accessCollections';
import { getRestrictionEnd } from '../devices/assertDeviceUnrestricted';
import { loadRecoveryCredential } from './recoveryCredentials';

export async function buildRecoveryStatus(
  context: WalletContext,
  credential: RecoveryCredentialDocument | undefined,
): Promise<RecoveryStatus> {
  if (!credential) {
    return { method: 'none', contactLast4: null, updatedAt: null, restrictedUntil: null };
  }
  return {
    method: credential.method,
    contactLast4: credential.method === 'contact' ? credential.contactPhone.slice(-4) : null,
    updatedAt: credential.updatedAt,
    restrictedUntil: getRestrictionEnd(await context.getDevice(), context.clock.now()),
  };
}

export async function getRecoveryStatus(
  context: WalletContext,
): Promise<OperationOutput<'getRecoveryStatus'>> {
  const credential = await loadRecoveryCredential(context.database, context.userId);
  return { recovery: await buildRecoveryStatus(context, credential) };
}
