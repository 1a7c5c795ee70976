import type { Message, Span } from '../text/Message';
import { findPhrases, getTextAt, hasTagAt } from '../text/phraseQueries';
import { extractAmount, type Amount } from './extractAmount';
import { extractDataSize } from './extractDataSize';
import { extractIdentifiers } from './extractIdentifiers';
import { extractName, type Name } from './extractName';
import { extractSchedule, type Schedule } from './extractSchedule';
import { maskSpans } from './maskSpans';

export interface Entities {
  /** The distinct phone, account, meter and smartcard numbers, as digits. */
  identifiers: string[];
  amount: Amount;
  /** True also for an amount that is too ambiguous to read. */
  hasAmount: boolean;
  schedule: Schedule;
  name: Name | undefined;
  bankSlug: string | undefined;
  dataMegabytes: number | undefined;
}

/** Finds the digits in "the card ending 4081", which are not an amount. */
function findCardEnding(message: Message): Span | undefined {
  const startIndex = message.tokens.findIndex(
    ({ text }, index) => /^\d{4}$/.test(text) && hasTagAt(message, index - 1, 'cardEnding'),
  );
  return startIndex === -1 ? undefined : { startIndex, endIndex: startIndex + 1 };
}

/** Returns the recipient's bank. In "from my GTB card" the bank belongs to the source. */
function findBankSlug(message: Message): string | undefined {
  const [slug, ...otherSlugs] = new Set(
    findPhrases(message, 'bank')
      .filter(({ startIndex, endIndex }) => {
        const markerIndex =
          startIndex - (hasTagAt(message, startIndex - 1, 'determiner', 'account') ? 2 : 1);
        const isAfterFrom =
          hasTagAt(message, markerIndex, 'from') &&
          !/^(with|via)$/.test(getTextAt(message, startIndex - 1));
        return !isAfterFrom && !hasTagAt(message, endIndex, 'card');
      })
      .map(({ value }) => value),
  );
  return otherSlugs.length === 0 ? slug : undefined;
}

/** The third stage. Each extractor masks its tokens, so the amount is read from what is left. */
export function extractEntities(message: Message): Entities {
  const cardEnding = findCardEnding(message);
  const withoutLabels = maskSpans(message, [
    cardEnding,
    ...findPhrases(message, 'network', 'bank', 'numberHomograph'),
  ]);
  const identifiers = extractIdentifiers(withoutLabels);
  const withoutIdentifiers = maskSpans(withoutLabels, identifiers);
  const dataSize = extractDataSize(withoutIdentifiers);
  const withoutSize = maskSpans(withoutIdentifiers, [dataSize]);
  const schedule = extractSchedule(withoutSize);
  const amount = extractAmount(maskSpans(withoutSize, schedule.spans));

  return {
    identifiers: [...new Set(identifiers.map(({ digits }) => digits))],
    amount,
    hasAmount: amount.mentions.length > 0,
    schedule,
    name: extractName(message),
    bankSlug: findBankSlug(message),
    dataMegabytes: dataSize?.megabytes,
  };
}
