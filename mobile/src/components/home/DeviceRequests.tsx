import type { HomeSummary } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Notice } from '../ui';

interface DeviceRequestsProps {
  devices: HomeSummary['pendingDevices'];
}

export function DeviceRequests({ devices }: DeviceRequestsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return devices.map(({ id, name }) => (
    <Notice
      key={id}
      tone="pending"
      icon="phone-portrait-outline"
      message={t('payments.home.deviceRequest', { name })}
      action={{
        label: t('payments.home.reviewDevice'),
        onPress: () => navigation.navigate('Devices'),
      }}
    />
  ));
}
