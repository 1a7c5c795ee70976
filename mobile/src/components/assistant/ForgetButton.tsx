import type { AssistantItem } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForgetItem } from '../../queries/assistantItems';
import { Button, useToast } from '../ui';
import { useItemText } from './useItemText';

interface ForgetButtonProps {
  item: AssistantItem;
}

export function ForgetButton({ item }: ForgetButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showError, showSuccess } = useToast();
  const { title } = useItemText().describeItem(item);
  const forgetItem = useForgetItem((itemIds) =>
    showSuccess(
      t(itemIds.length > 1 ? 'assistant.hub.forgottenWithOthers' : 'assistant.hub.forgotten'),
    ),
  );
  return (
    <Button
      label={t('assistant.hub.forget')}
      accessibilityLabel={t('assistant.hub.forgetItem', { title })}
      variant="textSecondary"
      icon="trash-outline"
      isCompact
      requiresNetwork
      isLoading={forgetItem.isPending}
      onPress={() => forgetItem.mutate(item.id, { onError: showError })}
    />
  );
}
