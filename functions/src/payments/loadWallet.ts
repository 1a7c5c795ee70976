import { DAY_MS, getLagosDay, type Balances } from '@aljihu/contracts';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { UserDocument } from '../database/accessCollections';
import type { Database } from '../database/createDatabase';
import {
  loadDocuments,
  requireDocument,
  type DocumentReader,
  type DocumentsOf,
} from '../database/loadDocuments';
import type {
  DailyUsageDocument,
  PaymentShortcutsDocument,
  PointsAccountDocument,
  RailDocument,
} from '../database/paymentCollections';
import type { Dependencies } from '../dependencies';
import { applyPointsAccountDefaults } from '../points/pointsRules';
import { applySettingsDefaults, getSettingsReference } from '../settings/loadSettings';
import type { Settings } from '../settings/settingsSchema';

/** The documents of one user that any commit of a Transaction can change. */
export interface Wallet {
  rail: RailDocument;
  pointsAccount: PointsAccountDocument;
  shortcuts: PaymentShortcutsDocument;
}

/** A Wallet with the further state that decides whether a payment can start at `now`. */
export interface Payer extends Wallet {
  now: number;
  user: UserDocument;
  settings: Settings;
  spentTodayKobo: number;
  chargedTodayKoboByCardId: Record<string, number>;
  /** Today's and yesterday's, because a 24-hour restriction spans two days. */
  restrictedSpentKobo: number;
}

export function getDailyUsageReference(
  database: Database,
  userId: string,
  day: string,
): DocumentReference<DailyUsageDocument, DailyUsageDocument> {
  return database.dailyUsages.doc(`${userId}_${day}`);
}

export function getBalances(wallet: Pick<Wallet, 'rail' | 'pointsAccount'>): Balances {
  return { railKobo: wallet.rail.balanceKobo, points: wallet.pointsAccount.points };
}

/** Reads the Wallet and the documents of references in one round trip. */
export async function loadWallet<References extends DocumentReference[]>(
  database: Database,
  reader: DocumentReader,
  userId: string,
  ...references: References
): Promise<[Wallet, DocumentsOf<References>]> {
  const [rail, pointsAccount, shortcuts, ...documents] = await loadDocuments(
    reader,
    database.rails.doc(userId),
    database.pointsAccounts.doc(userId),
    database.paymentShortcuts.doc(userId),
    ...(references as DocumentReference[]),
  );
  const wallet = {
    rail: rail ?? { userId, balanceKobo: 0, incomingKobo: 0 },
    pointsAccount: applyPointsAccountDefaults(userId, pointsAccount),
    shortcuts: shortcuts ?? { userId, repeatChips: [], lastCardId: null },
  };
  return [wallet, documents as DocumentsOf<References>];
}

/** Reads the Payer and the documents of references in one round trip. */
export async function loadPayer<References extends DocumentReference[]>(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  reader: DocumentReader,
  userId: string,
  ...references: References
): Promise<[Payer, DocumentsOf<References>]> {
  const now = clock.now();
  const [wallet, [user, storedSettings, today, yesterday, ...documents]] = await loadWallet(
    database,
    reader,
    userId,
    database.users.doc(userId),
    getSettingsReference(database),
    getDailyUsageReference(database, userId, getLagosDay(now)),
    getDailyUsageReference(database, userId, getLagosDay(now - DAY_MS)),
    ...(references as DocumentReference[]),
  );
  const payer = {
    ...wallet,
    now,
    user: requireDocument(user, `users/${userId}`),
    settings: applySettingsDefaults(storedSettings),
    spentTodayKobo: today?.spentKobo ?? 0,
    chargedTodayKoboByCardId: today?.chargedKoboByCardId ?? {},
    restrictedSpentKobo: (today?.restrictedSpentKobo ?? 0) + (yesterday?.restrictedSpentKobo ?? 0),
  };
  return [payer, documents as DocumentsOf<References>];
}
