import type { RecoveryStatus } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconCircle,
  Introduction,
  ListGroup,
  ListRow,
  Notice,
  QueryState,
  Screen,
} from '../../components/ui';
import { sizes } from '../../constants/theme';
import { useDateFormats } from '../../i18n/useDateFormats';
import type { ScreenProps } from '../../navigation/routes';
import { useRecoveryStatus } from '../../queries/recovery';

const METHOD_OPTIONS = [
  { method: 'phrase', icon: 'key', tone: 'success', routeName: 'PhraseSetup' },
  { method: 'contact', icon: 'people', tone: 'info', routeName: 'ContactSetup' },
] as const;

export function RecoverySetupScreen({ navigation }: ScreenProps<'RecoverySetup'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useDateFormats();
  const query = useRecoveryStatus();

  function renderStatus({
    method,
    contactLast4,
    updatedAt,
    restrictedUntil,
  }: RecoveryStatus): ReactNode {
    const purpose = method === 'none' ? 'setUp' : 'change';
    return (
      <>
        {method === 'none' && <IconCircle icon="shield-checkmark" tone="info" size={sizes.mark} />}
        {method !== 'none' && updatedAt !== null && (
          <Notice
            tone="success"
            title={t('access.recovery.protected')}
            message={t(`access.recovery.current.${method}`, {
              contactLast4,
              date: formatDate(updatedAt),
            })}
          />
        )}
        <Introduction
          heading={t(`access.recovery.${purpose}.heading`)}
          message={t(`access.recovery.${purpose}.message`)}
        />
        {restrictedUntil !== null && (
          <Notice
            tone="pending"
            message={t('access.errors.device_restricted', {
              restrictionEndsAt: formatDateTime(restrictedUntil),
            })}
          />
        )}
        <ListGroup>
          {METHOD_OPTIONS.map((option) => (
            <ListRow
              key={option.method}
              icon={option.icon}
              tone={option.tone}
              title={t(`access.methods.${option.method}`)}
              subtitle={t(`access.recovery.descriptions.${option.method}`)}
              isDisabled={restrictedUntil !== null}
              onPress={() => navigation.navigate(option.routeName)}
            />
          ))}
        </ListGroup>
      </>
    );
  }

  return (
    <Screen title={t('access.recovery.title')} onRefresh={query.refetch}>
      <QueryState query={query}>{renderStatus}</QueryState>
    </Screen>
  );
}
