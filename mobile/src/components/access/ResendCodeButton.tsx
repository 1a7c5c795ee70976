import { CODE_RESEND_INTERVAL_SECONDS, SECOND_MS } from '@aljihu/contracts';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button, Text } from '../ui';

interface ResendCodeButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

/** Counts down from mount, and then offers the button. */
export function ResendCodeButton({ isLoading, onPress }: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(CODE_RESEND_INTERVAL_SECONDS);

  useEffect(() => {
    // Timers pause while the user reads the SMS in another app, so each tick reads the clock.
    const endsAt = Date.now() + CODE_RESEND_INTERVAL_SECONDS * SECOND_MS;
    const interval = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((endsAt - Date.now()) / SECOND_MS)));
    }, SECOND_MS);
    return () => clearInterval(interval);
  }, []);

  if (remainingSeconds > 0) {
    const duration = t('common.duration.seconds', { count: remainingSeconds });
    return (
      <Text color="textSecondary" align="center" style={styles.countdown}>
        {t('access.code.resendIn', { duration })}
      </Text>
    );
  }
  return (
    <Button
      label={t('access.code.resend')}
      variant="text"
      requiresNetwork
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});
