import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisputeForm } from '../../components/support/DisputeForm';
import { QueryState, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useTransaction } from '../../queries/transactions';

export function DisputeFormScreen({ route, navigation }: ScreenProps<'DisputeForm'>): ReactNode {
  const { t } = useTranslation();
  const { transactionId, kind } = route.params;
  const query = useTransaction(transactionId);

  if (!query.data) {
    return (
      <Screen title={t(`support.kinds.${kind}`)}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <DisputeForm
      transaction={query.data}
      kind={kind}
      onOpened={(caseId) => navigation.replace('CaseStatus', { caseId })}
    />
  );
}
