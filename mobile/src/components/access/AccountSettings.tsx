import { formatPhoneNumber, type Profile } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import { useDevices } from '../../queries/devices';
import { Avatar, IconCircle, ListGroup, ListRow, Section, Sheet } from '../ui';
import { NameForm } from './NameForm';

interface AccountSettingsProps {
  profile: Profile;
}

/** The groups of Settings that show the User record. */
export function AccountSettings({
  profile: { name, phone, kycStatus, recoveryMethod },
}: AccountSettingsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: devices = [] } = useDevices({ isCacheOnly: true });
  const [isEditingName, setIsEditingName] = useState(false);
  const hasPendingDevice = devices.some((device) => device.status === 'pending');

  return (
    <>
      <ListGroup>
        <ListRow
          leading={
            name ? (
              <Avatar name={name} size={sizes.button} />
            ) : (
              <IconCircle icon="person" tone="info" size={sizes.button} />
            )
          }
          title={name ?? t('access.name.add')}
          subtitle={formatPhoneNumber(phone)}
          onPress={kycStatus === 'verified' ? undefined : () => setIsEditingName(true)}
        />
      </ListGroup>
      <Section title={t('access.settings.security')}>
        <ListGroup>
          <ListRow
            icon="phone-portrait-outline"
            tone={hasPendingDevice ? 'pending' : 'info'}
            title={t('access.devices.title')}
            subtitle={hasPendingDevice ? t('access.devices.pending') : null}
            onPress={() => navigation.navigate('Devices')}
          />
          <ListRow
            icon="key"
            tone={recoveryMethod === 'none' ? 'pending' : 'success'}
            title={t('access.recovery.title')}
            subtitle={t(`access.methods.${recoveryMethod}`)}
            onPress={() => navigation.navigate('RecoverySetup')}
          />
          <ListRow
            icon="shield-checkmark"
            tone="teal"
            title={t('access.settings.verification')}
            subtitle={t(`access.kycStatuses.${kycStatus}`)}
            onPress={() => navigation.navigate('Verification')}
          />
        </ListGroup>
      </Section>
      <Sheet
        isOpen={isEditingName}
        title={t('access.name.title')}
        onClose={() => setIsEditingName(false)}
      >
        <NameForm currentName={name} onSaved={() => setIsEditingName(false)} />
      </Sheet>
    </>
  );
}
