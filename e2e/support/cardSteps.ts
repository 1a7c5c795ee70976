import type { Card } from '@aljihu/contracts';
import type { BrowserResult } from '@aljihu/mobile/src/platform/Platform';
import { screen } from '@testing-library/react-native';
import { backend } from './backend';
import { pressControl, pressSheetButton } from './controlSteps';
import type { EmulatorPlatform } from './createEmulatorPlatform';

interface CardFormOptions {
  cardNumber?: string;
  browserResult?: BrowserResult;
}

export async function openFeeSheet(): Promise<void> {
  await pressControl('Cards');
  await pressControl('Add card');
  await screen.findByTestId('bottom-sheet');
}

/** Taps Add card on the fee sheet, and completes the partner's form when it opens. */
export async function confirmFeeSheet(
  { browser }: EmulatorPlatform,
  { cardNumber, browserResult = 'redirected' }: CardFormOptions = {},
): Promise<void> {
  browser.handlePage = async (url) => {
    await backend.sandbox.completeCardForm(url, { cardNumber });
    return browserResult;
  };
  await pressSheetButton('Add card');
}

export function getCardTileLabel({ last4 }: Pick<Card, 'last4'>): RegExp {
  return new RegExp(`(First Bank|Aljihu card), Verve •••• ${last4}`);
}

export async function openCardDetail(card: Card): Promise<void> {
  await pressControl('Cards');
  await pressControl(getCardTileLabel(card));
  await screen.findByText('Manage card');
}
