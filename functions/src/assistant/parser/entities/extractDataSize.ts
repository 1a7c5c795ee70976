import type { Message, Span } from '../text/Message';
import { getTextAt, hasTagAt } from '../text/phraseQueries';
import { readNumber, type NumberReading } from './readNumber';

export interface DataSize extends Span {
  megabytes: number;
}

const MEGABYTES_PER_GIGABYTE = 1024;

function getUnitMegabytes(message: Message, index: number): number | undefined {
  // "3G", "4G" and "5G" can name a network generation.
  const isShortGigabytes =
    getTextAt(message, index) === 'g' && !/^[345]$/.test(getTextAt(message, index - 1));
  if (isShortGigabytes || hasTagAt(message, index, 'gigabytes')) {
    return MEGABYTES_PER_GIGABYTE;
  }
  return hasTagAt(message, index, 'megabytes') ? 1 : undefined;
}

function readQuantity(message: Message, index: number): NumberReading | undefined {
  const text = getTextAt(message, index);
  return /^\d{1,3}\.\d{1,2}$/.test(text)
    ? { value: Number(text), endIndex: index + 1 }
    : readNumber(message, index);
}

function readSizeBeforeUnit(message: Message, startIndex: number): DataSize | undefined {
  const quantity = readQuantity(message, startIndex);
  const unitMegabytes = quantity && getUnitMegabytes(message, quantity.endIndex);
  return quantity && unitMegabytes
    ? {
        startIndex,
        endIndex: quantity.endIndex + 1,
        megabytes: Math.round(quantity.value * unitMegabytes),
      }
    : undefined;
}

/** Hausa, Igbo and Yoruba put the count after the unit: "gig biyu". */
function readSizeAfterUnit(message: Message, startIndex: number): DataSize | undefined {
  const unitMegabytes = getUnitMegabytes(message, startIndex);
  const quantity = unitMegabytes === undefined ? undefined : readQuantity(message, startIndex + 1);
  return quantity && unitMegabytes
    ? {
        startIndex,
        endIndex: quantity.endIndex,
        megabytes: Math.round(quantity.value * unitMegabytes),
      }
    : undefined;
}

export function extractDataSize(message: Message): DataSize | undefined {
  return [readSizeBeforeUnit, readSizeAfterUnit].flatMap((readSize) =>
    message.tokens.flatMap((_, index) => readSize(message, index) ?? []),
  )[0];
}
