import type { DocumentReference } from 'firebase-admin/firestore';
import type { Database } from '../database/createDatabase';
import { DEFAULT_SETTINGS, type Settings } from './defaultSettings';

export function getSettingsReference(database: Database): DocumentReference<Partial<Settings>> {
  return database.settings.doc('global');
}

/** Each stored top-level field replaces its default as a whole. */
export function applySettingsDefaults(storedSettings: Partial<Settings> | undefined): Settings {
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export async function loadSettings(database: Database): Promise<Settings> {
  const snapshot = await getSettingsReference(database).get();
  return applySettingsDefaults(snapshot.data());
}
