import { ApiError, type WalletOperationName } from '@aljihu/contracts';
import { walletOperations } from '@aljihu/contracts/schemas';
import type { DeviceDocument } from '../database/accessCollections';
import type { Database } from '../database/createDatabase';
import type { Dependencies } from '../dependencies';
import type { Handlers, WalletContext } from './context';
import { accessHandlers } from './handlers/accessHandlers';
import { activityHandlers } from './handlers/activityHandlers';
import { assistantHandlers } from './handlers/assistantHandlers';
import { cardHandlers } from './handlers/cardHandlers';
import { paymentHandlers } from './handlers/paymentHandlers';
import { disputeHandlers } from './handlers/supportHandlers';
import { parseRequest } from './parseRequest';
import { releaseOutputAfterCheck, runOperation, type Call } from './runOperation';
import { rejectReplay, requireSignature } from './signatureChecks';

const handlers: Handlers<WalletContext, WalletOperationName> = {
  ...accessHandlers,
  ...activityHandlers,
  ...assistantHandlers,
  ...cardHandlers,
  ...disputeHandlers,
  ...paymentHandlers,
};

// Callables do not check token revocation, so every call reads the Device record.
async function loadTrustedDevice(
  database: Database,
  userId: string,
  deviceId: string,
): Promise<DeviceDocument> {
  const device = (await database.devices.doc(deviceId).get()).data();
  if (device?.userId !== userId || device.status !== 'trusted') {
    throw new ApiError('device_revoked', `deviceId ${deviceId} is not trusted by userId ${userId}`);
  }
  return device;
}

/** Serves a caller whose ID token names a trusted device. */
export async function dispatchWalletCall(
  dependencies: Dependencies,
  { data, token }: Call,
): Promise<unknown> {
  if (typeof token?.deviceId !== 'string') {
    throw new ApiError('unauthenticated', 'the call has no ID token with a deviceId claim');
  }
  const request = parseRequest(walletOperations, data);
  const devicePromise = loadTrustedDevice(dependencies.database, token.uid, token.deviceId);
  const context: WalletContext = {
    ...dependencies,
    userId: token.uid,
    deviceId: token.deviceId,
    getDevice: () => devicePromise,
  };

  if (request.definition.kind === 'read') {
    return releaseOutputAfterCheck(devicePromise, runOperation(handlers, context, request));
  }

  const device = await devicePromise;
  if (
    request.definition.kind !== 'write' &&
    requireSignature(request).publicKey !== device.publicKey
  ) {
    throw new ApiError('invalid_signature', `publicKey is not the key of deviceId ${device.id}`);
  }
  await rejectReplay(dependencies, request);
  return runOperation(handlers, context, request);
}
