import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import { Amount, Button, Column, Screen, StatusMark, Text, type StatusTone } from '../ui';

interface ResultLayoutProps {
  tone: StatusTone;
  title: string;
  amountKobo: number;
  /** The one sentence that says where the money is. */
  moneyLocation: string;
  explanation?: string | null;
  /** True when children hold the screen's primary button, which is otherwise Done. */
  hasPrimaryAction?: boolean;
  children?: ReactNode;
}

export function ResultLayout({
  tone,
  title,
  amountKobo,
  moneyLocation,
  explanation,
  hasPrimaryAction = false,
  children,
}: ResultLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen
      footer={
        <Button
          label={t('common.done')}
          variant={hasPrimaryAction ? 'secondary' : 'primary'}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      }
    >
      <Column gap="xs" align="center" accessible aria-live="polite" style={styles.outcome}>
        <StatusMark tone={tone} />
        <Text variant="section" color={tone} align="center" style={styles.title}>
          {title}
        </Text>
        <Amount amountKobo={amountKobo} />
        <Text variant="bodyStrong" align="center">
          {moneyLocation}
        </Text>
        {Boolean(explanation) && (
          <Text color="textSecondary" align="center">
            {explanation}
          </Text>
        )}
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingTop: spacing.xxl, paddingBottom: spacing.xs },
  title: { marginTop: spacing.sm },
});
