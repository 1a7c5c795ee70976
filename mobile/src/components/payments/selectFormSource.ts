import {
  getSourceUnavailableReason,
  selectDefaultSource,
  type SourceOption,
} from '@aljihu/contracts';

export const RAIL_SOURCE_ID = 'rail';

export function getSourceId(option: SourceOption): string {
  return option.type === 'rail' ? RAIL_SOURCE_ID : option.card.id;
}

/** A card over its limit can continue to Review, whose refusal leads to that card's limits. */
function canContinueWith(option: SourceOption, amountKobo: number): boolean {
  return option.type === 'card'
    ? option.unavailableReason === null
    : getSourceUnavailableReason(option, amountKobo) === null;
}

/** Returns the user's choice while it can continue, else the default, or null if nothing can pay. */
export function selectFormSource(
  options: SourceOption[],
  chosenId: string | null,
  amountKobo: number,
): SourceOption | null {
  const candidates = options.filter((option) => canContinueWith(option, amountKobo));
  const chosenOption = candidates.find((option) => getSourceId(option) === chosenId);
  return chosenOption ?? selectDefaultSource(candidates, amountKobo) ?? candidates[0] ?? null;
}
