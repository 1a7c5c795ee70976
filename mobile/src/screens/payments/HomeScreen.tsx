import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from '../../components/home/BalanceCard';
import { DeviceRequests } from '../../components/home/DeviceRequests';
import { HomeSections } from '../../components/home/HomeSections';
import { QuickGrid } from '../../components/home/QuickGrid';
import { UnansweredAttempts } from '../../components/payments/UnansweredAttempts';
import { IconButton, QueryState, Screen, Skeleton } from '../../components/ui';
import { radii } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import { useHomeSummary } from '../../queries/home';
import { useIsOnline } from '../../store/deviceStatusStore';

const BALANCE_CARD_HEIGHT = 172;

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
  const { data: home, dataUpdatedAt, isError, isFetchedAfterMount } = homeQuery;
  const isCurrent = isOnline && isFetchedAfterMount && !isError;
  const name = home?.profile.name;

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
        {({ balances }) => (
          <BalanceCard balances={balances} cachedAt={isCurrent ? null : dataUpdatedAt} />
        )}
      </QueryState>
      <QuickGrid isScanPayEnabled={home?.isScanPayEnabled ?? false} />
      {home && <HomeSections home={home} />}
    </Screen>
  );
}
