import { createFakeStorage, type FakeStorage } from '../../fakes/deviceFakes';

/** A fake storage that survives a reload, kept as one localStorage item named storageKey. */
export function createBrowserStorage(storageKey: string): FakeStorage {
  const entries = JSON.parse(localStorage.getItem(storageKey) ?? '[]') as [string, string][];
  const items = new Map(entries);
  return createFakeStorage(items, () =>
    localStorage.setItem(storageKey, JSON.stringify([...items])),
  );
}
