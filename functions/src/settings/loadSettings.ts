import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import type { Database } from '../database/createDatabase';
import { settingsSchema, type Settings, type SettingsDocument } from './settingsSchema';

export function getSettingsReference(database: Database): DocumentReference<SettingsDocument> {
  return database.settings.doc('global');
}

/** Throws for an invalid field, because a limit that is not a number would refuse no payment. */
export function applySettingsDefaults(storedSettings: SettingsDocument | undefined): Settings {
  const result = settingsSchema.safeParse(storedSettings ?? {});
  if (!result.success) {
    throw new Error(`document settings/global is invalid: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export async function loadSettings(database: Database): Promise<Settings> {
  const snapshot = await getSettingsReference(database).get();
  return applySettingsDefaults(snapshot.data());
}
