import {
  CARD_LIMIT_NAMES,
  formatCardLabel,
  formatNaira,
  isAnyLimitRaised,
} from '@aljihu/contracts';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useSaveCardLimits, type CardLimitsSummary } from '../../queries/cardLimits';
import {
  AmountField,
  Button,
  DiscardGuard,
  Divider,
  ErrorNotice,
  ListGroup,
  ListRow,
  Screen,
  Surface,
  Text,
  useToast,
  type RefreshHandler,
} from '../ui';
import { UsageMeter } from './UsageMeter';
import { useCardLimitsForm } from './useCardLimitsForm';

interface CardLimitsEditorProps {
  summary: CardLimitsSummary;
  onRefresh: RefreshHandler;
}

export function CardLimitsEditor({ summary, onRefresh }: CardLimitsEditorProps): ReactNode {
  const { card, bounds, cardUsageKobo, walletUsageKobo } = summary;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess } = useToast();
  const form = useCardLimitsForm(summary);
  const saving = useSaveCardLimits(card);

  const finishEditing = useEffectEvent(() => {
    showSuccess(t('cards.limits.saved'));
    navigation.goBack();
  });
  // This runs after the render that releases DiscardGuard, which would otherwise block goBack.
  useEffect(() => {
    if (saving.isSuccess) {
      finishEditing();
    }
  }, [saving.isSuccess]);

  function openVerification(): void {
    navigation.navigate('Verification');
  }

  function handleSave(): void {
    const limits = form.validateForm();
    if (limits) {
      saving.mutate(limits);
    }
  }

  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Button
        label={t(form.requiresVerification ? 'cards.verifyToContinue' : 'cards.limits.save')}
        isDisabled={!form.hasChanges}
        isLoading={saving.isPending}
        requiresNetwork
        onPress={form.requiresVerification ? openVerification : handleSave}
      />
    </>
  );

  return (
    <Screen title={t('cards.limits.title')} footer={footer} onRefresh={onRefresh}>
      <Surface>
        <Text variant="bodyStrong" accessibilityRole="header">
          {t('common.today')}
        </Text>
        <UsageMeter
          label={formatCardLabel(card)}
          usedKobo={cardUsageKobo}
          limitKobo={card.dailyLimitKobo}
        />
        <Divider />
        <UsageMeter
          label={t('cards.limits.wallet')}
          usedKobo={walletUsageKobo}
          limitKobo={bounds.maxLimits.dailyLimitKobo}
        />
      </Surface>
      {CARD_LIMIT_NAMES.map((name) => (
        <AmountField
          key={name}
          label={t(`cards.limits.labels.${name}`)}
          hint={t(`cards.limits.hints.${name}`, { amount: formatNaira(bounds.maxLimits[name]) })}
          {...form.getFieldProps(name)}
        />
      ))}
      {isAnyLimitRaised(bounds.maxLimits, bounds.verifiedMaxLimits) && (
        <ListGroup>
          <ListRow
            icon="shield-checkmark"
            tone="info"
            title={t('cards.limits.higherTitle')}
            subtitle={t('cards.limits.higherMessage', {
              amount: formatNaira(bounds.verifiedMaxLimits.dailyLimitKobo),
            })}
            onPress={openVerification}
          />
        </ListGroup>
      )}
      <DiscardGuard hasChanges={form.hasChanges && !saving.isSuccess} />
    </Screen>
  );
}
