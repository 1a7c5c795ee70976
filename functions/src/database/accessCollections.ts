import type {
  KycStatus,
  Language,
  NotificationPreferences,
  PushToken,
  RecoveryMethod,
} from '@aljihu/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from './getCollection';

export interface UserDocument {
  id: string;
  phone: string;
  name: string | null;
  language: Language;
  kycStatus: KycStatus;
  recoveryMethod: RecoveryMethod;
  /** Unique; uppercase letters and digits. */
  inviteCode: string;
  notificationPreferences: NotificationPreferences;
  /** Time of the latest account lock, until the owner regains access. */
  lockedAt: number | null;
  createdAt: number;
}

export interface DeviceApproval {
  /** The request ID that people compare, such as `K7QM-2XPD`. It grants nothing. */
  requestCode: string;
  requestedAt: number;
  /** Deadline for the decision, and then for the approved device to collect its token. */
  expiresAt: number;
  caseId: string | null;
  supportApprovalEffectiveAt: number | null;
}

export interface DeviceDocument {
  id: string;
  userId: string;
  name: string;
  publicKey: string;
  status: 'pending' | 'trusted' | 'revoked';
  /** Null for an account's first device. */
  approval: DeviceApproval | null;
  pushToken: PushToken | null;
  /** End of the restriction that follows recovery or a support approval. */
  restrictedUntil: number | null;
  lastSeenAt: number;
  createdAt: number;
}

export type RecoveryCredential =
  { method: 'phrase'; phraseHash: string } | { method: 'contact'; contactPhone: string };

/** The document id is userId. */
export type RecoveryCredentialDocument = RecoveryCredential & { userId: string; updatedAt: number };

export interface OneTimeCodeDocument {
  codeHash: string;
  failedAttemptCount: number;
  issuedAt: number;
  expiresAt: number;
  deleteAt: Date;
}

/** Reserves a unique field of a User. The document id is the field's value. */
interface UniqueValueDocument {
  userId: string;
}

interface AccessCollections {
  users: Collection<UserDocument>;
  phoneNumbers: Collection<UniqueValueDocument>;
  inviteCodes: Collection<UniqueValueDocument>;
  devices: Collection<DeviceDocument>;
  recoveryCredentials: Collection<RecoveryCredentialDocument>;
  oneTimeCodes: Collection<OneTimeCodeDocument>;
}

export function createAccessCollections(firestore: Firestore): AccessCollections {
  return {
    users: getCollection(firestore, 'users'),
    phoneNumbers: getCollection(firestore, 'phoneNumbers'),
    inviteCodes: getCollection(firestore, 'inviteCodes'),
    devices: getCollection(firestore, 'devices'),
    recoveryCredentials: getCollection(firestore, 'recoveryCredentials'),
    oneTimeCodes: getCollection(firestore, 'oneTimeCodes'),
  };
}
