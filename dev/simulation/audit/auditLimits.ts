import type { AuditInput } from './AuditInput';

const BASIC_DAILY_LIMIT_KOBO = 5_000_000;
const VERIFIED_DAILY_LIMIT_KOBO = 20_000_000;
const CARD_DAILY_LIMIT_KOBO = 5_000_000;

const lagosDayFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'Africa/Lagos' });

function* auditDailyLimit(
  subject: string,
  limitKobo: number,
  movements: { amountKobo: number; createdAt: number }[],
): Generator<string> {
  const totalsKobo = new Map<string, number>();
  for (const { amountKobo, createdAt } of movements) {
    const day = lagosDayFormat.format(createdAt);
    totalsKobo.set(day, (totalsKobo.get(day) ?? 0) + amountKobo);
  }
  for (const [day, totalKobo] of totalsKobo) {
    if (totalKobo > limitKobo) {
      yield `${subject} moved ${totalKobo} kobo on ${day}, above limitKobo ${limitKobo}`;
    }
  }
}

/** No user and no funding card exceeded a daily limit, by the Lagos day of each confirmation. */
export function* auditLimits({
  journal,
  transactions,
  partnerOperations,
}: AuditInput): Generator<string> {
  const payments = transactions.filter(
    ({ type, status }) =>
      status === 'success' && !['top_up', 'cashback', 'card_fee'].includes(type),
  );
  for (const { userId, isVerified } of journal.users) {
    const limitKobo = isVerified ? VERIFIED_DAILY_LIMIT_KOBO : BASIC_DAILY_LIMIT_KOBO;
    yield* auditDailyLimit(
      `user ${userId}`,
      limitKobo,
      payments.filter((payment) => payment.userId === userId),
    );
  }

  const charges = partnerOperations.filter(
    ({ kind, status }) => kind === 'charge' && status === 'succeeded',
  );
  for (const { userId, cardNumber } of journal.fundingCards) {
    const chargedTransactions = charges
      .filter(({ targets }) => targets.includes(cardNumber))
      .flatMap(({ reference }) =>
        transactions.filter(({ partnerReferences }) => partnerReferences.includes(reference)),
      );
    yield* auditDailyLimit(`a card of user ${userId}`, CARD_DAILY_LIMIT_KOBO, chargedTransactions);
  }
}
