import { CACHE_STORAGE_KEY } from '@aljihu/mobile/src/queries/persistedCache';
import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from './controlSteps';
import type { RenderedApp } from './renderApp';

/** Opens the Activity tab of a user with payments, and waits for the server's first page. */
export async function openActivity(): Promise<void> {
  await pressControl('Activity');
  await screen.findByText('Money out');
}

export function waitUntilCached({ platform }: RenderedApp, text: string): Promise<void> {
  return waitFor(() => expect(platform.cacheStorage.items.get(CACHE_STORAGE_KEY)).toContain(text));
}
