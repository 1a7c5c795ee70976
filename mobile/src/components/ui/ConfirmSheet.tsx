import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet, type SheetProps } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  isDestructive?: boolean;
  isLoading?: boolean;
  requiresNetwork?: boolean;
  error?: unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  requiresNetwork = true,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <ErrorNotice error={error} />
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          requiresNetwork={requiresNetwork}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={sheetProps.onClose}
        />
      </Column>
    </Sheet>
  );
}
