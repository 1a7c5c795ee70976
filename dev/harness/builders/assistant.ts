import type {
  AssistantItem,
  AssistantReply,
  DraftItem,
  MemoryItem,
  PaymentRequest,
  Transaction,
  WatchItem,
} from '@aljihu/contracts';
import type { TestDevice } from '../createTestDevice';
import { makePayment } from './payments';

type Caller = Pick<TestDevice, 'client'>;

/** Sends text, then each of answers to the question before it, and returns the last reply. */
export async function sendMessage(
  { client }: Caller,
  text: string,
  ...answers: string[]
): Promise<AssistantReply> {
  let reply = await client.sendAssistantMessage({ text });
  for (const answer of answers) {
    reply = await client.sendAssistantMessage({ text: answer, openQuestion: reply.openQuestion });
  }
  return reply;
}

export function selectChoice(
  { client }: Caller,
  { key, openQuestion, choices }: AssistantReply,
  choiceIndex: number,
): Promise<AssistantReply> {
  const choice = choices[choiceIndex];
  if (!openQuestion || !choice) {
    throw new Error(`reply ${key} has no choice at choiceIndex ${choiceIndex}`);
  }
  return client.continueAssistantRequest({
    request: { ...openQuestion.request, ...choice.changes },
  });
}

async function createItem<Item extends AssistantItem>(
  user: Caller,
  text: string,
  expectedKind: Item['kind'],
): Promise<Item> {
  const { key, item } = await sendMessage(user, text);
  if (item?.kind !== expectedKind) {
    throw new Error(`text "${text}" gave reply ${key}, expected an item of kind ${expectedKind}`);
  }
  return item as Item;
}

export function saveMemory(
  user: Caller,
  text = "Mum's number is 08034567890",
): Promise<MemoryItem> {
  return createItem<MemoryItem>(user, text, 'memory');
}

export function createReminder(
  user: Caller,
  text = 'buy 500 airtime for my line every Friday at 6pm',
): Promise<WatchItem> {
  return createItem<WatchItem>(user, text, 'watch');
}

export function createDraft(
  user: Caller,
  text = 'buy 500 MTN airtime for my line',
): Promise<DraftItem> {
  return createItem<DraftItem>(user, text, 'needs_confirm');
}

/** Returns the request that the app passes to Review. */
export function getDraftRequest({ id, payload }: DraftItem): PaymentRequest {
  if (payload.action !== 'payment') {
    throw new Error(`draft ${id} has action ${payload.action}, expected payment`);
  }
  return { ...payload.request, draftId: id };
}

export function confirmDraft(user: Caller, draft: DraftItem): Promise<Transaction> {
  return makePayment(user, getDraftRequest(draft));
}

export async function listItemIds({ client }: Caller): Promise<string[]> {
  const { items } = await client.listAssistantItems({});
  return items.map(({ id }) => id);
}
