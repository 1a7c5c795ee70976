import { formatPhoneNumber } from '../input/formatPhoneNumber';
import type { Payee } from './assistantItem';

/** Returns, for example, "MTN · 0803 123 4567". The format is the same in every language. */
export function formatPayeeNumber({ provider, target }: Payee): string {
  const number = formatPhoneNumber(target);
  return provider ? `${provider.name} · ${number}` : number;
}
