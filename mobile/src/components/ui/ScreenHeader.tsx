import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  isTab: boolean;
  children?: ReactNode;
}

export function ScreenHeader({ title, isTab, children }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBackButton = !isTab && navigation.canGoBack();
  return (
    <Row gap="xs" style={[styles.header, hasBackButton && styles.withBackButton]}>
      {hasBackButton && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Text
        variant={isTab ? 'title' : 'section'}
        accessibilityRole="header"
        maxFontSizeMultiplier={isTab ? 1.3 : 1.5}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    // Large text moves a labelled control below the title.
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: sizes.touchTarget + spacing.lg,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  withBackButton: { paddingLeft: spacing.sm },
  title: { flexGrow: 1, flexBasis: '50%' },
});
