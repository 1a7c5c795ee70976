import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BillerChips } from '../../components/bills/BillerChips';
import { buildBillRequest, hasPlans } from '../../components/bills/buildBillRequest';
import { CustomerField } from '../../components/bills/CustomerField';
import { PlanList } from '../../components/bills/PlanList';
import { useBillCustomer } from '../../components/bills/useBillCustomer';
import { AmountPresets } from '../../components/payments/AmountPresets';
import { ContinueButton } from '../../components/payments/ContinueButton';
import { FieldQuery } from '../../components/payments/FieldQuery';
import { SourceField } from '../../components/payments/SourceField';
import { useAmountInput } from '../../components/payments/useAmountInput';
import { useSourceChoice } from '../../components/payments/useSourceChoice';
import { AmountField, Column, DiscardGuard, Screen, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { usePlans } from '../../queries/billers';
import { useBillFormData } from '../../queries/paymentOptions';

const PRESETS_KOBO = {
  airtime: [10_000, 20_000, 50_000, 100_000, 200_000, 500_000],
  power: [100_000, 200_000, 300_000, 500_000, 1_000_000, 2_000_000],
};

export function BillScreen({ route }: ScreenProps<'Bill'>): ReactNode {
  const { kind } = route.params;
  const { t } = useTranslation();
  const formQuery = useBillFormData(kind);
  const form = formQuery.data;
  const customer = useBillCustomer(kind);
  const { billerSlug, customerId, isPhoneBill } = customer;
  const record = customer.lookup?.data;

  const plansQuery = usePlans(hasPlans(kind) ? billerSlug : null);
  const [chosenPlanId, choosePlan] = useState<string | null>(null);
  const plans = plansQuery.data ?? [];
  const currentPlanId = record?.kind === 'smartcard' ? record.planId : null;
  const plan =
    plans.find(({ planId }) => planId === chosenPlanId) ??
    plans.find(({ planId }) => planId === currentPlanId);

  const minAmountKobo = Math.max(
    form?.minAmountKobo ?? 0,
    form?.billers.find(({ slug }) => slug === billerSlug)?.minAmountKobo ?? 0,
    record?.kind === 'meter' ? record.minAmountKobo : 0,
  );
  const { amountKobo, setAmountKobo, fieldProps } = useAmountInput(
    form && { ...form, minAmountKobo },
  );
  const { source, ...sourceChoice } = useSourceChoice(form, plan?.amountKobo ?? amountKobo);
  const request = buildBillRequest(kind, {
    billerSlug,
    customerId,
    planId: plan?.planId ?? null,
    amountKobo,
    source,
  });

  return (
    <Screen
      title={t(`activity.types.${kind}`)}
      footer={<ContinueButton request={isPhoneBill || record ? request : null} />}
    >
      <Column gap="xs">
        <Text variant="label">
          {t(isPhoneBill ? 'payments.bill.network' : 'activity.fields.biller')}
        </Text>
        <FieldQuery query={formQuery}>
          {({ billers }) => (
            <BillerChips
              billers={billers}
              selectedSlug={billerSlug}
              onSelect={customer.selectBiller}
            />
          )}
        </FieldQuery>
      </Column>
      <CustomerField kind={kind} customer={customer} recentPurchases={form?.recentPurchases} />
      {!hasPlans(kind) && (
        <Column gap="sm">
          <AmountField {...fieldProps} />
          <AmountPresets
            presetsKobo={PRESETS_KOBO[kind]}
            minAmountKobo={minAmountKobo}
            onSelect={setAmountKobo}
          />
        </Column>
      )}
      {hasPlans(kind) && billerSlug !== null && (
        <Column gap="sm">
          <Text variant="label">{t('activity.fields.plan')}</Text>
          <FieldQuery query={plansQuery}>
            {(plans) => (
              <PlanList
                plans={plans}
                selectedPlan={plan}
                currentPlanId={currentPlanId}
                onSelect={choosePlan}
              />
            )}
          </FieldQuery>
        </Column>
      )}
      {form && <SourceField {...sourceChoice} />}
      <DiscardGuard hasChanges={customer.text !== '' || fieldProps.value !== ''} />
    </Screen>
  );
}
