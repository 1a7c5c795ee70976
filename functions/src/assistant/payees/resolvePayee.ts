import {
  findLikelyNetwork,
  OWN_LINE_TARGET,
  type AssistantRequest,
  type Payee,
} from '@aljihu/contracts';
import type { Resolution } from '../conversation/replies';
import type { PayeeDirectory } from './loadKnownPayees';
import { isPhoneType, matchPayees, type KnownPayee } from './matchPayees';
import { capitalizeName } from './names';
import { parseTarget } from './parseTarget';
import { askForTarget, listPayeeChoices } from './payeeQuestions';

function findProvider({ banks, billers }: PayeeDirectory, slug: string | null): Payee['provider'] {
  const provider = [...banks, ...billers].find((candidate) => candidate.slug === slug);
  return provider ? { slug: provider.slug, name: provider.name } : null;
}

/** Returns the provider that target is known to use. An account known at two banks has none. */
function findKnownProviderSlug(
  { type }: PayeeDirectory,
  knownPayees: KnownPayee[],
  target: string,
): string | null {
  const [slug = null, ...otherSlugs] = new Set(
    knownPayees.flatMap(({ provider }) => provider?.slug ?? []),
  );
  if (!isPhoneType(type)) {
    return otherSlugs.length === 0 ? slug : null;
  }
  const lastPurchase = knownPayees.find(({ memoryId }) => memoryId === null);
  return lastPurchase?.provider?.slug ?? slug ?? findLikelyNetwork(target);
}

/** Validates a stated number, and adds the name and provider under which the user knows it. */
export function resolveStatedTarget(
  directory: PayeeDirectory,
  statedTarget: string,
  statedProviderSlug: string | null,
): Resolution<KnownPayee> {
  const { type, payees, payer } = directory;
  const target = parseTarget(
    type,
    statedTarget === OWN_LINE_TARGET ? payer.phoneNumber : statedTarget,
  );
  if (target === null) {
    return { question: { ...askForTarget(directory), key: 'askValidNumber' } };
  }
  const knownPayees = payees.filter((payee) => payee.target === target);
  const providerSlug = statedProviderSlug ?? findKnownProviderSlug(directory, knownPayees, target);
  const knownPayee = knownPayees.find(
    ({ provider }) => type !== 'transfer' || provider?.slug === providerSlug,
  );
  const { name = null, memoryId = null } = knownPayee ?? {};
  return {
    value: { type, target, name, memoryId, provider: findProvider(directory, providerSlug) },
  };
}

/** Resolves the request's number or name to one payee. It asks when there are none or several. */
export function resolvePayee(
  directory: PayeeDirectory,
  request: AssistantRequest,
): Resolution<KnownPayee> {
  if (request.target !== null) {
    return resolveStatedTarget(directory, request.target, request.providerSlug);
  }
  const matches = matchPayees(directory.payees, request);
  const [match] = matches;
  if (match && matches.length === 1) {
    // The match is first, so that its name and memoryId are used when its number has two names.
    const payees = [match, ...directory.payees];
    const bankSlug = match.type === 'transfer' ? (match.provider?.slug ?? null) : null;
    return resolveStatedTarget(
      { ...directory, payees },
      match.target,
      request.providerSlug ?? bankSlug,
    );
  }
  if (request.name === null) {
    return { question: askForTarget(match ? { ...directory, payees: matches } : directory) };
  }
  const parameters = { name: capitalizeName(request.name) };
  return match
    ? { question: { key: 'askWhichMatch', parameters, choices: listPayeeChoices(matches) } }
    : { question: { ...askForTarget(directory), key: 'askNumberOfName', parameters } };
}
