import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radii, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { STATUS_ICONS, type StatusTone } from './statusIcons';
import { Text } from './Text';
import { useTheme } from './useTheme';

interface ToastMessageProps {
  tone: StatusTone;
  message?: string;
  isVisible: boolean;
}

function ToastMessage({ tone, message, isVisible }: ToastMessageProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      gap="sm"
      aria-hidden={!isVisible}
      style={[styles.toast, { backgroundColor: colors[`${tone}Fill`], borderColor: colors[tone] }]}
    >
      <Icon name={STATUS_ICONS[tone]} color={tone} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastMessage tone="success" message={text1} isVisible={isVisible} />
  ),
  info: ({ text1, isVisible }) => (
    <ToastMessage tone="info" message={text1} isVisible={isVisible} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastMessage tone="error" message={text1} isVisible={isVisible} />
  ),
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  message: { flexShrink: 1 },
});
