import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, OutcomeMessage, Screen, Section } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';

export function AccountLockedScreen({ navigation }: ScreenProps<'AccountLocked'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('access.lock.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.popToTop()} />}
    >
      <OutcomeMessage
        tone="success"
        icon="shield-checkmark"
        title={t('access.locked.heading')}
        message={t('access.locked.message')}
      />
      <Section title={t('access.locked.nextSteps')}>
        <ListGroup>
          <ListRow icon="cellular" tone="info" title={t('access.locked.replaceSim')} />
          <ListRow icon="key" tone="success" title={t('access.locked.recover')} />
          <ListRow icon="card" tone="violet" title={t('access.locked.unfreeze')} />
        </ListGroup>
      </Section>
    </Screen>
  );
}
