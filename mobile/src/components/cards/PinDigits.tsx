import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { Row, SecretContent, Text, useTheme } from '../ui';
import { usePinCountdown } from './usePinCountdown';

interface PinDigitsProps {
  pin: string;
  onHide: () => void;
}

export function PinDigits({ pin, onHide }: PinDigitsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const remainingSeconds = usePinCountdown(onHide);
  const digits = [...pin];
  return (
    <SecretContent>
      <Row
        justify="center"
        accessible
        accessibilityLabel={t('cards.pin.digits', { digits: digits.join(' ') })}
      >
        {digits.map((digit, index) => (
          <Text
            key={index}
            variant="amount"
            align="center"
            style={[styles.digit, { backgroundColor: colors.surfaceSubtle }]}
          >
            {digit}
          </Text>
        ))}
      </Row>
      <Text color="textSecondary" align="center">
        {t('cards.pin.countdown', {
          duration: t('common.duration.seconds', { count: remainingSeconds }),
        })}
      </Text>
    </SecretContent>
  );
}

const styles = StyleSheet.create({
  digit: {
    flex: 1,
    maxWidth: sizes.mark,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
