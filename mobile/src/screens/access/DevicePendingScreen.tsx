import type { SignInState } from '@aljihu/contracts';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingApproval } from '../../components/access/PendingApproval';
import { EmptyState, ErrorNotice, QueryState, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useApprovalStatus } from '../../queries/signIn';

const ENDED_REQUEST_APPEARANCE = {
  rejected: { icon: 'close-circle-outline', tone: 'error' },
  expired: { icon: 'time-outline', tone: 'pending' },
} as const;

export function DevicePendingScreen({
  navigation,
  route,
}: ScreenProps<'DevicePending'>): ReactNode {
  const { t } = useTranslation();
  // A recovery screen starts the session itself, so polling stops while one is open.
  const query = useApprovalStatus(route.params.deviceId, useIsFocused());

  function renderState(state: SignInState): ReactNode {
    switch (state.status) {
      case 'pending':
        return (
          <>
            <PendingApproval request={state} />
            <ErrorNotice error={query.error} />
          </>
        );
      case 'rejected':
      case 'expired':
        return (
          <EmptyState
            {...ENDED_REQUEST_APPEARANCE[state.status]}
            title={t(`access.pending.${state.status}.heading`)}
            message={t(`access.pending.${state.status}.message`)}
            action={{
              label: t('access.pending.startAgain'),
              onPress: () => navigation.replace('PhoneSignIn'),
            }}
          />
        );
      case 'trusted':
        return null;
    }
  }

  return (
    <Screen title={t('access.pending.title')} onRefresh={query.refetch}>
      <QueryState query={query}>{renderState}</QueryState>
    </Screen>
  );
}
