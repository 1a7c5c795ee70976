import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { Column, GradientSurface, Icon, Row, Text } from '../ui';
import { ExampleChips } from './ExampleChips';

interface ChatWelcomeProps {
  onSelectExample: (text: string) => void;
}

export function ChatWelcome({ onSelectExample }: ChatWelcomeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <GradientSurface>
        <Row gap="sm" style={styles.heading}>
          <Icon name="sparkles" color="onNavyAccent" size={sizes.iconLarge} />
          <Text variant="section" color="onNavy" style={styles.title}>
            {t('assistant.chat.welcomeTitle')}
          </Text>
        </Row>
        <Text color="onNavySecondary">{t('assistant.chat.welcomeMessage')}</Text>
      </GradientSurface>
      <ExampleChips onSelect={onSelectExample} />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  title: { flex: 1 },
});
