import type { ReactNode } from 'react';
import { Column } from './Stack';
import { Text } from './Text';

interface IntroductionProps {
  heading: string;
  message: string;
}

export function Introduction({ heading, message }: IntroductionProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="headline" accessibilityRole="header">
        {heading}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}
