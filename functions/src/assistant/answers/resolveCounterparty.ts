import { formatPhoneNumber, OWN_LINE_TARGET } from '@aljihu/contracts';
import { getQueryTokens } from '../../search/searchTokens';
import type { AssistantContext } from '../AssistantContext';
import { getStatedFields } from '../conversation/buildRequest';
import type { Slots } from '../parser/fillSlots';
import { loadRecipients, loadRememberedPayees } from '../payees/loadKnownPayees';
import { findPayeesByName } from '../payees/matchPayees';
import { capitalizeName, getNameWords, isPartOfName } from '../payees/names';

/** The person, number or biller that a question is about. */
export interface Counterparty {
  label: string;
  /** Each of its Transactions holds one of these. */
  searchTokens: string[];
}

// Firestore allows 30 disjunctions in a query, and the spending sum multiplies these by 8 types.
const MAX_TOKEN_COUNT = 3;

function createCounterparty(label: string, searchTexts: string[]): Counterparty {
  const tokens = new Set(searchTexts.flatMap((text) => getQueryTokens(text).slice(0, 1)));
  return { label, searchTokens: [...tokens].slice(0, MAX_TOKEN_COUNT) };
}

/** Prefers the numbers of name, because the search token "ada" also finds "Adamu". */
async function listSearchTexts(context: AssistantContext, name: string): Promise<string[]> {
  const [payees, recipients] = await Promise.all([
    loadRememberedPayees(context),
    loadRecipients(context, { name, target: null }),
  ]);
  const numbers = [
    ...findPayeesByName(payees, name).map(({ target }) => target),
    ...recipients
      .filter(({ accountName }) => isPartOfName(name, accountName))
      .map(({ accountNumber }) => accountNumber),
  ];
  // With no similar recipient, the name can be a merchant or a word in a transfer's note.
  return numbers.length > 0 || recipients.length > 0 ? numbers : [getNameWords(name).join(' ')];
}

/** Returns null when slots name nobody. Empty searchTokens mean that no Transaction can match. */
export async function resolveCounterparty(
  context: AssistantContext,
  slots: Slots,
): Promise<Counterparty | null> {
  const { name, target } = getStatedFields(slots);
  const { billerSlug } = slots;
  if (target) {
    const number =
      target === OWN_LINE_TARGET ? (await context.loadPayerSummary()).phoneNumber : target;
    return createCounterparty(formatPhoneNumber(number), [number]);
  }
  if (name) {
    return createCounterparty(capitalizeName(name), await listSearchTexts(context, name));
  }
  return billerSlug ? createCounterparty(billerSlug.toUpperCase(), [billerSlug]) : null;
}
