import { randomUUID } from 'node:crypto';
import type {
  AssistantPaymentType,
  AssistantReply,
  AssistantRequest,
  MemoryItem,
  Payee,
} from '@aljihu/contracts';
import type { AssistantContext } from '../AssistantContext';
import { askQuestion, createStatement, type Resolution } from '../conversation/replies';
import { loadPayeeDirectory } from '../payees/loadKnownPayees';
import { capitalizeName, isSameName } from '../payees/names';
import { askForProvider, askForTarget } from '../payees/payeeQuestions';
import { resolveStatedTarget } from '../payees/resolvePayee';
import { loadItems, MAX_ITEM_COUNTS } from './loadItems';
import { storeItem } from './storeItem';

async function resolvePayeeToSave(
  context: AssistantContext,
  request: AssistantRequest,
  type: AssistantPaymentType,
): Promise<Resolution<Payee>> {
  // The name is a new label, so it must not filter the numbers that are offered.
  const directory = await loadPayeeDirectory(context, type, { ...request, name: null });
  if (request.target === null) {
    return { question: askForTarget(directory) };
  }
  const payee = resolveStatedTarget(directory, request.target, request.providerSlug);
  if (payee.question) {
    return payee;
  }
  const { target, provider } = payee.value;
  if (type === 'transfer' && provider === null) {
    return { question: askForProvider(directory, target) };
  }
  // A meter or smartcard with no name is the user's own.
  if (request.name === null && type !== 'power' && type !== 'cable') {
    return { question: { key: 'askName', choices: [] } };
  }
  return { value: { type, target, provider, name: request.name && capitalizeName(request.name) } };
}

function hasSameSubject(
  { text, payload }: MemoryItem,
  request: AssistantRequest,
  payee: Payee | null,
): boolean {
  if (payload.payee === null || payee === null) {
    return text === request.text;
  }
  const isOtherDecoder =
    payee.type === 'cable' && payee.provider?.slug !== payload.payee.provider?.slug;
  return (
    payload.payee.type === payee.type &&
    isSameName(payload.payee.name ?? '', payee.name ?? '') &&
    !isOtherDecoder
  );
}

/** Stores a number under a name, or a plain note. A new number for a name replaces the old one. */
export async function saveMemory(
  context: AssistantContext,
  request: AssistantRequest,
): Promise<AssistantReply> {
  const payee: Resolution<Payee | null> =
    request.type === null
      ? { value: null }
      : await resolvePayeeToSave(context, request, request.type);
  if (payee.question) {
    return askQuestion(request, payee.question);
  }

  const memories = await loadItems(context, 'memory');
  const replacedMemory = memories.find((memory) => hasSameSubject(memory, request, payee.value));
  if (!replacedMemory && memories.length >= MAX_ITEM_COUNTS.memory) {
    return createStatement('tooManyMemories', { parameters: { maxCount: MAX_ITEM_COUNTS.memory } });
  }

  const item: MemoryItem = {
    id: replacedMemory?.id ?? randomUUID(),
    kind: 'memory',
    text: request.text,
    payload: { payee: payee.value },
    schedule: null,
    createdAt: context.clock.now(),
  };
  await storeItem(context, item);
  return createStatement('memorySaved', { item });
}
