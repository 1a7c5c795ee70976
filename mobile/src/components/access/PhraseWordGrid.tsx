import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { Row, Surface, Text, useTheme } from '../ui';

interface PhraseWordGridProps {
  words: string[];
}

export function PhraseWordGrid({ words }: PhraseWordGridProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Surface style={styles.grid}>
      {words.map((word, index) => (
        <Row
          key={index}
          gap="sm"
          accessible
          accessibilityLabel={`${t('access.phrase.word', { position: index + 1 })}: ${word}`}
          style={[styles.cell, { backgroundColor: colors.surfaceSubtle }]}
        >
          <Text variant="label" color="textSecondary" align="right" style={styles.position}>
            {index + 1}
          </Text>
          <Text variant="bodyStrong">{word}</Text>
        </Row>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  cell: {
    flexBasis: '45%',
    flexGrow: 1,
    flexWrap: 'wrap',
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  position: { minWidth: spacing.xl },
});
