import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap = 'md', align, justify, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify }, style]}
      {...viewProps}
    />
  );
}

export function Row({ align = 'center', style, ...stackProps }: StackProps): ReactNode {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...stackProps} />;
}
