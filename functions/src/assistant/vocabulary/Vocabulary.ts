type VerbConcept =
  /** Always means a transfer. */
  | 'transfer'
  /** Means a transfer when its object is money. */
  | 'send'
  /** A common verb (put, take, give) that counts only directly before money or a product. */
  | 'move'
  | 'pay'
  /** "Pay the fee of": means a bill, whatever noun follows. */
  | 'payBill'
  /** Asks for help with a bill, without the verb "pay". */
  | 'billHelp'
  | 'buy'
  /** Means airtime unless the message names another product. */
  | 'recharge'
  | 'want'
  | 'owe'
  | 'freeze'
  /** Means a card freeze even with no object. */
  | 'freezeAlone'
  | 'remind'
  /** Means a reminder when the message has a future time and a payment. */
  | 'tellMe'
  | 'save'
  /** "Remember that": saves whatever follows. */
  | 'noteThat'
  | 'show'
  | 'copula'
  /** A finite verb or auxiliary, which makes its clause a statement: "is", "has", "don". */
  | 'predicate'
  /** A verb form that is a request only after a frame: "paying", "5k sent". */
  | 'nonFiniteVerb';

type NounConcept =
  | 'money'
  | 'naira'
  | 'foreignCurrency'
  | 'account'
  | 'rail'
  | 'card'
  | 'cardEnding'
  /** Precedes a number that is not an amount: "room 204". */
  | 'numberLabel'
  | 'phone'
  | 'ownPhone'
  /** "Me" or "mine", as the answer to "Which number?". */
  | 'self'
  | 'airtime'
  | 'data'
  /** Means data unless the message names another product. */
  | 'subscription'
  | 'plan'
  | 'payment'
  | 'cable'
  | 'power'
  | 'token'
  | 'bill'
  /** A bill noun that a common verb is enough to pay. */
  | 'debt'
  | 'points'
  | 'balance'
  | 'history'
  | 'gigabytes'
  | 'megabytes';

type MoodConcept =
  /** Negates a verb that follows it in the same clause. */
  | 'negator'
  /** "Do not": a negator whose verb can come much later in the clause. */
  | 'prohibitive'
  /** A complete prohibition or cancellation. */
  | 'prohibition'
  | 'hypothetical'
  | 'question'
  | 'howMuch'
  | 'price'
  /** Marks a question about, or a complaint against, a service. */
  | 'inquiry'
  | 'unsupported'
  /** An object of "send" or "buy" that is not money or a product. */
  | 'offTopic'
  /** Makes "points" a score instead of a reward. */
  | 'sport'
  /** Money that another person sends, or is asked to send. */
  | 'incoming'
  /** "Send me": orders a product, but is never a transfer to someone else. */
  | 'toSender'
  | 'pastQuestion'
  | 'pastPayment'
  | 'pastTransfer'
  | 'spending'
  | 'status'
  | 'remainder'
  | 'enough'
  | 'possession'
  /** Says that a product has run out or expired. It ends its clause. */
  | 'depleted'
  | 'loss'
  /** Appears only in bank alerts and scam messages. */
  | 'pasted'
  /** Common in bank alerts and scam messages; two of them mark one. */
  | 'pastedHint'
  /** Makes the amount depend on arithmetic. */
  | 'arithmetic'
  /** A phrase in which a number word has another meaning. */
  | 'numberHomograph'
  | 'greeting'
  | 'thanks'
  /** "Debited but not delivered". This and the next two only choose the reply to an unknown intent. */
  | 'complaint'
  | 'correction'
  | 'forget'
  | 'confirmation';

type ClauseConcept =
  /** Makes a later verb a request, and starts a clause wherever it is: "I want", "can you". */
  | 'requestFrame'
  /** A request frame that follows the verb's object: "5k ni mo fe san" (5k is what I want to pay). */
  | 'focusFrame'
  /** Makes a later verb a request, but only at the start of a clause: "help", "use". */
  | 'imperative'
  /** A verb whose form marks a command or wish, so it needs no frame unless it has a subject. */
  | 'commandForm'
  | 'please'
  /** Can precede a command or stand in a terse request: "just", "quickly", "of". */
  | 'filler'
  /** Starts a clause that does not share the previous one's subject: "so", but not "and". */
  | 'conjunction'
  /** Makes the clause after it a part of the one before: "that", "whenever". */
  | 'subordinator'
  /** Introduces what the recipient will do with the money: "to buy". */
  | 'purpose'
  | 'subjectPronoun'
  /** Introduces another person's words, or a thought: "said", "told me", "this text". */
  | 'report'
  /** Treats the reader as a person with money or something to gain, as adverts and scams do. */
  | 'addressee';

type NameConcept =
  | 'to'
  | 'for'
  /** "From" or "with". */
  | 'from'
  /** "From" only. */
  | 'source'
  | 'as'
  | 'determiner'
  | 'objectPronoun'
  /** A relation or title, which is a name or a part of one. */
  | 'person'
  /** Precedes a given name, even one that is also a day: "Mr Sunday". */
  | 'title'
  /** A vocabulary word that is also a given name. */
  | 'ambiguousName'
  /** Something that people buy or give as the purpose of a transfer: "food", "transport". */
  | 'goods'
  /** A common word with no meaning here, listed so that it is never read as a name. */
  | 'stopWord';

type TimeConcept =
  | 'every'
  | 'daily'
  | 'weekly'
  | 'monthly'
  /** A recurrence that a local notification cannot follow. */
  | 'otherInterval'
  /** An interval that can also describe a product: "monthly", but not "every month". */
  | 'intervalAdjective'
  | 'workdays'
  | 'monthStart'
  | 'monthEnd'
  | 'dayPrefix'
  | 'ordinalSuffix'
  | 'hourPrefix'
  | 'hourSuffix'
  | 'halfHour'
  | 'morning'
  | 'afternoon'
  | 'evening'
  | 'night'
  | 'noon'
  | 'minuteUnit'
  | 'hourUnit'
  | 'dayUnit'
  | 'weekUnit'
  | 'monthUnit'
  | 'delay'
  | 'now'
  | 'today'
  | 'tomorrow'
  | 'dayAfterTomorrow'
  | 'nextWeek'
  /** A past time that names no period: "lately", "ago". */
  | 'recently'
  | 'yesterday'
  | 'thisWeek'
  | 'lastWeek'
  | 'thisMonth'
  | 'lastMonth'
  | 'thisYear'
  | 'lastYear';

export type Concept =
  VerbConcept | NounConcept | MoodConcept | ClauseConcept | NameConcept | TimeConcept;

/**
 * Comma-separated phrases, in lower case and without diacritics, apostrophes or hyphens.
 * `a/b` is either word, `a?` is an optional word, and `^` is a clause boundary. A phrase hides the
 * shorter phrases inside it, so "credit card" is not "credit".
 */
export type PhraseList = string;

export interface Numerals {
  /** True for "dubu biyu" (thousand two); false for "two thousand". */
  isMultiplierFirst: boolean;
  /** Comma-separated entries, each a value followed by its spellings. */
  counts: string;
  multipliers: string;
  /** Words that add the next term. */
  connectors: string[];
  /** Words that can stand inside a number without changing it. */
  particles: string[];
  /** Words that add half of the preceding multiplier. */
  halves: string[];
  /** A word that adds ten to the count after it. */
  teenPrefix?: string;
  /** True when a round count can also precede a multiplier: "ogoji egberun" (forty thousand). */
  hasLeadingTens?: boolean;
  /** A word for "one" that precedes a multiplier. */
  article?: string;
}

export interface Vocabulary {
  concepts: Partial<Record<Concept, PhraseList>>;
  /** Sunday first. */
  weekdays?: PhraseList[];
  /** January first. */
  months?: PhraseList[];
  numerals?: Numerals;
  /** The first pattern that matches an unlisted word replaces it with one or more listed words. */
  inflections?: [pattern: RegExp, replacement: string][];
  /** Space-separated words whose misspellings are corrected. */
  keywords?: string;
}
