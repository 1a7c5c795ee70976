import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from '../../components/home/BalanceCard';
import { DeviceRequests } from '../../components/home/DeviceRequests';
import { HomeSections } from '../../components/home/HomeSections';
import { QuickGrid } from '../../components/home/QuickGrid';
import { UnansweredAttempts } from '../../components/payments/UnansweredAttempts';
import { IconButton, QueryState, Screen, Skeleton } from '../../components/ui';
import { radii } from '../../constants/theme';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';
import { useAppNavigation } from '../../navigation/routes';
import { useHomeSummary } from '../../queries/home';
import { useIsOnline } from '../../store/deviceStatusStore';

const BALANCE_CARD_HEIGHT = 181;

/** A verified name arrives in capitals, which a greeting should not repeat. */
function formatFirstName(name: string): string {
  const [firstName = ''] = name.split(' ');
  return firstName.charAt(0).toUpperCase() + firstName.slice(1).toLowerCase();
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const homeQuery = useHomeSummary();
  const [mountedAt] = useState(Date.now);
  const home = homeQuery.data;
  const name = home?.profile.name;
  useRefocusEffect(() => homeQuery.isStale && homeQuery.refetch({ cancelRefetch: false }));

  function isCurrent(loadedAt: number): boolean {
    return isOnline && loadedAt >= Math.max(mountedAt, homeQuery.errorUpdatedAt);
  }

  return (
    <Screen
      title={
        name
          ? t('payments.home.greeting', { name: formatFirstName(name) })
          : t('payments.home.welcome')
      }
      headerRight={
        <IconButton
          icon="help-circle-outline"
          label={t('payments.home.help')}
          onPress={() => navigation.navigate('Help')}
        />
      }
      onRefresh={homeQuery.refetch}
    >
      <UnansweredAttempts />
      {home && <DeviceRequests devices={home.pendingDevices} />}
      <QueryState
        query={homeQuery}
        skeleton={<Skeleton height={BALANCE_CARD_HEIGHT} radius={radii.sheet} />}
      >
        {({ balances, loadedAt }) => (
          <BalanceCard balances={balances} cachedAt={isCurrent(loadedAt) ? null : loadedAt} />
        )}
      </QueryState>
      <QuickGrid isScanPayEnabled={home?.isScanPayEnabled ?? false} />
      {home && <HomeSections home={home} />}
    </Screen>
  );
}
