import type { Firestore } from 'firebase-admin/firestore';
import type { SettingsDocument } from '../settings/settingsSchema';
import { getCollection, type Collection } from './getCollection';

interface RateLimitDocument {
  requestCount: number;
  windowEndsAt: number;
  deleteAt: Date;
}

/** It has no TTL: a signature carries no timestamp, so a deleted record would permit a replay. */
interface UsedRequestIdDocument {
  usedAt: number;
}

interface CoreCollections {
  settings: Collection<SettingsDocument>;
  rateLimits: Collection<RateLimitDocument>;
  usedRequestIds: Collection<UsedRequestIdDocument>;
}

export function createCoreCollections(firestore: Firestore): CoreCollections {
  return {
    settings: getCollection(firestore, 'settings'),
    rateLimits: getCollection(firestore, 'rateLimits'),
    usedRequestIds: getCollection(firestore, 'usedRequestIds'),
  };
}
