import { formatNaira } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

interface AmountProps extends Omit<TextProps, 'children'> {
  amountKobo: number;
}

/** A Naira amount on one line. It shrinks to fit, so it is never truncated. */
export function Amount({ amountKobo, ...textProps }: AmountProps): ReactNode {
  return (
    <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit {...textProps}>
      {formatNaira(amountKobo)}
    </Text>
  );
}
