import type { OperationInput, OperationName, OperationOutput } from '@aljihu/contracts';
import type { DeviceDocument } from '../database/accessCollections';
import type { Dependencies } from '../dependencies';

export interface AuthContext extends Dependencies {
  /** The Ed25519 public key, in hexadecimal, whose signature the dispatcher verified. */
  publicKey: string;
  ipAddress: string;
}

export interface WalletContext extends Dependencies {
  userId: string;
  deviceId: string;
  /** Resolves to the trusted Device that the dispatcher read. It makes no further read. */
  getDevice(): Promise<DeviceDocument>;
}

export interface SupportContext extends Dependencies {
  agent: { id: string; email: string };
}

export type Handlers<Context, Name extends OperationName> = {
  [Key in Name]: (context: Context, input: OperationInput<Key>) => Promise<OperationOutput<Key>>;
};
