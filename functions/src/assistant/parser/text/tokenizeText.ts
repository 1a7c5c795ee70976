import { cleanPastedText, normalizeSearchText } from '@aljihu/contracts';

export interface Token {
  kind: 'word' | 'number' | 'date' | 'symbol' | 'boundary';
  /** Lower case, with no diacritics or apostrophes. A boundary is `^`. */
  text: string;
  typedText: string;
  /** The characters between the previous token and this one. Empty in `5k`. */
  separator: string;
}

const BOUNDARY: Token = { kind: 'boundary', text: '^', typedText: '', separator: ' ' };

const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(?<date>\d{1,2}/\d{1,2}(?:/\d{2,4})?(?!\d))`,
    // Seven or more digits are an identifier, so a comma after them starts another number.
    String.raw`(?<number>\d{7,}|\d+(?:[.,:]\d{1,6}(?!\d))*)`,
    // Igbo's n' and the English possessive are words of their own; "Juma'a" and "don't" are not.
    String.raw`(?<word>n'(?=\p{L})|'s(?!\p{L})|\p{L}(?:[\p{L}\p{M}]|'(?!s(?!\p{L}))(?=\p{L}))*)`,
    String.raw`(?<boundary>[.,;:!?\n]+)`,
    String.raw`[₦#$£€%@*]`,
  ].join('|'),
  'giu',
);

// A code such as *323# marks a pasted message, as the asterisks of a masked account number do.
const USSD_CODE_PATTERN = /\*\d[\d*]{0,30}#/g;

function createToken(match: RegExpExecArray, separator: string): Token {
  const [typedText] = match;
  if (match.groups?.boundary) {
    return { ...BOUNDARY, typedText, separator };
  }
  if (match.groups?.word) {
    const text = normalizeSearchText(typedText).replace(/^n'$/, 'na').replaceAll("'", '');
    return { kind: 'word', text, typedText, separator };
  }
  const kind = (['date', 'number'] as const).find((group) => match.groups?.[group]) ?? 'symbol';
  return { kind, text: typedText, typedText, separator };
}

function cleanMessageText(text: string): string {
  return cleanPastedText(text)
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/=n=/gi, '₦')
    .replace(USSD_CODE_PATTERN, '**')
    .replace(/(?<!\*)\*(?!\*)/g, ' ')
    .replace(/\b(mr|mrs|dr|prof|engr|acct|acc|no)\.(?=\s)/gi, '$1')
    .replace(/\b([ap])\.m\b\.?/gi, '$1m');
}

/** Splits text into normalized tokens. The first and last tokens are boundaries. */
export function tokenizeText(text: string): Token[] {
  const cleanText = cleanMessageText(text);
  const tokens = [BOUNDARY];
  let previousEndIndex = 0;
  for (const match of cleanText.matchAll(TOKEN_PATTERN)) {
    tokens.push(createToken(match, cleanText.slice(previousEndIndex, match.index)));
    previousEndIndex = match.index + match[0].length;
  }
  return [...tokens, BOUNDARY];
}
