import { formatNaira, type Plan } from '@aljihu/contracts';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldMessage, ListGroup, ListRow, Text } from '../ui';

interface PlanListProps {
  plans: Plan[];
  selectedPlan: Plan | undefined;
  /** The smartcard's current bouquet. */
  currentPlanId: string | null;
  onSelect: (planId: string) => void;
}

/** It collapses to the selected plan, which brings the source into view. */
export const PlanList = memo(function PlanList({
  plans,
  selectedPlan,
  currentPlanId,
  onSelect,
}: PlanListProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePlans = selectedPlan && !isExpanded ? [selectedPlan] : plans;

  function describePlan({ planId, validityDays }: Plan): string {
    const validity = t('payments.bill.validity', { count: validityDays });
    return planId === currentPlanId ? `${validity} · ${t('payments.bill.currentPlan')}` : validity;
  }

  function handleSelect(planId: string): void {
    setIsExpanded(false);
    onSelect(planId);
  }

  if (plans.length === 0) {
    return <FieldMessage hint={t('payments.bill.noPlans')} />;
  }
  return (
    <>
      <ListGroup>
        {visiblePlans.map((plan) => (
          <ListRow
            key={plan.planId}
            title={plan.name}
            subtitle={describePlan(plan)}
            accessibilityLabel={[plan.name, formatNaira(plan.amountKobo), describePlan(plan)].join(
              ', ',
            )}
            value={<Text variant="bodyStrong">{formatNaira(plan.amountKobo)}</Text>}
            isSelected={plan === selectedPlan}
            onPress={() => handleSelect(plan.planId)}
          />
        ))}
      </ListGroup>
      {visiblePlans.length < plans.length && (
        <Button
          label={t('payments.bill.otherPlans')}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
});
