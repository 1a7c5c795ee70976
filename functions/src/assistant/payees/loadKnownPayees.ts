import type {
  AssistantPaymentType,
  AssistantRequest,
  Bank,
  Biller,
  Recipient,
  RepeatChip,
} from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import { loadBanks, loadBillers } from '../../catalog/loadCatalog';
import { getQueryTokens } from '../../search/searchTokens';
import type { AssistantContext, PayerSummary } from '../AssistantContext';
import { loadItems } from '../items/loadItems';
import { servesType, type KnownPayee } from './matchPayees';
import { getNameWords } from './names';

/** Everything that names and numbers are resolved against, for one payment type. */
export interface PayeeDirectory {
  type: AssistantPaymentType;
  /** Memories first, then past recipients and purchases, newest first. */
  payees: KnownPayee[];
  /** One of these two is empty: banks serve transfers, and billers serve the other types. */
  banks: Bank[];
  billers: Biller[];
  payer: PayerSummary;
}

const MAX_RECIPIENT_CANDIDATE_COUNT = 30;

export async function loadRememberedPayees(context: WalletContext): Promise<KnownPayee[]> {
  const memories = await loadItems(context, 'memory');
  return memories.flatMap(({ id, payload }) =>
    payload.payee ? { ...payload.payee, memoryId: id } : [],
  );
}

/** Returns the past recipients whose number or name starts with the given one. */
export async function loadRecipients(
  { database, userId }: WalletContext,
  { target, name }: Pick<AssistantRequest, 'target' | 'name'>,
): Promise<Recipient[]> {
  const [token] = getQueryTokens(target ?? getNameWords(name ?? '').join(' '));
  const recipients = database.recipients
    .where('userId', '==', userId)
    .orderBy('lastPaidAt', 'desc');
  const query = token ? recipients.where('searchTokens', 'array-contains', token) : recipients;
  const snapshots = await query.limit(MAX_RECIPIENT_CANDIDATE_COUNT).get();
  return snapshots.docs.map((snapshot) => snapshot.data());
}

function convertRecipient(
  { accountName, accountNumber, bankCode }: Recipient,
  banks: Bank[],
): KnownPayee {
  const bank = banks.find((candidate) => candidate.bankCode === bankCode);
  const provider = bank ? { slug: bank.slug, name: bank.name } : null;
  return { type: 'transfer', name: accountName, target: accountNumber, provider, memoryId: null };
}

function convertRepeatChip({ type, targetName, target, provider }: RepeatChip): KnownPayee {
  return {
    type,
    name: targetName,
    target,
    provider: { slug: provider.id, name: provider.name },
    memoryId: null,
  };
}

export async function loadPayeeDirectory(
  context: AssistantContext,
  type: AssistantPaymentType,
  request: AssistantRequest,
): Promise<PayeeDirectory> {
  const isTransfer = type === 'transfer';
  const [payer, rememberedPayees, recipients, banks, billers] = await Promise.all([
    context.loadPayerSummary(),
    loadRememberedPayees(context),
    isTransfer ? loadRecipients(context, request) : [],
    isTransfer ? loadBanks(context) : [],
    isTransfer ? [] : loadBillers(context),
  ]);
  const payees = [
    ...rememberedPayees,
    ...recipients.map((recipient) => convertRecipient(recipient, banks)),
    ...payer.repeatChips.map(convertRepeatChip),
  ];
  return {
    type,
    payees: payees.filter((payee) => servesType(payee, type)),
    banks,
    billers: billers.filter(({ kinds }) => kinds.some((kind) => kind === type)),
    payer,
  };
}
