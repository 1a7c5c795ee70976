import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationPermissionNotice } from '../../components/access/NotificationPermissionNotice';
import { CaseHeadline } from '../../components/support/CaseHeadline';
import { CaseHistory } from '../../components/support/CaseHistory';
import { CaseReport } from '../../components/support/CaseReport';
import { FrozenCardNotice } from '../../components/support/FrozenCardNotice';
import { IconButton, ListGroup, ListRow, QueryState, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useDispute } from '../../queries/disputes';

export function CaseStatusScreen({ route, navigation }: ScreenProps<'CaseStatus'>): ReactNode {
  const { t } = useTranslation();
  const query = useDispute(route.params.caseId);

  return (
    <Screen
      title={t('support.case.title')}
      onRefresh={query.refetch}
      headerRight={
        <IconButton
          icon="help-circle-outline"
          label={t('support.case.getHelp')}
          onPress={() => navigation.navigate('Help')}
        />
      }
    >
      <QueryState query={query}>
        {({ dispute, transaction, card }) => (
          <>
            <CaseHeadline dispute={dispute} transaction={transaction} />
            {card && <FrozenCardNotice caseId={dispute.id} caseCard={card} />}
            {/* Every payment except a card_spend is confirmed on a trusted device. */}
            {dispute.kind === 'unauthorized' && transaction.type !== 'card_spend' && (
              <ListGroup>
                <ListRow
                  icon="phone-portrait-outline"
                  tone="info"
                  title={t('support.devices.title')}
                  subtitle={t('support.devices.subtitle')}
                  onPress={() => navigation.navigate('Devices')}
                />
              </ListGroup>
            )}
            <CaseReport dispute={dispute} transaction={transaction} />
            <CaseHistory history={dispute.history} />
            {!dispute.isResolved && (
              <NotificationPermissionNotice message={t('support.case.notificationReason')} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
