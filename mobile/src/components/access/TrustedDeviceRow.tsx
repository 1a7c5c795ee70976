import type { Device } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useRevokeDevice } from '../../queries/devices';
import { ConfirmSheet, IconButton, ListRow } from '../ui';

interface TrustedDeviceRowProps {
  device: Device;
}

export function TrustedDeviceRow({ device }: TrustedDeviceRowProps): ReactNode {
  const { name, isCurrent, lastSeenAt } = device;
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormats();
  const revocation = useRevokeDevice();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        tone={isCurrent ? 'success' : 'neutral'}
        title={name}
        subtitle={
          isCurrent
            ? t('access.devices.current')
            : t('access.devices.lastSeen', { time: formatDateTime(lastSeenAt) })
        }
        trailing={
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('access.devices.removeTitle', { name })}
            requiresNetwork
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('access.devices.removeTitle', { name })}
        message={t(
          isCurrent ? 'access.devices.removeCurrentMessage' : 'access.devices.removeMessage',
        )}
        confirmLabel={t('access.devices.remove')}
        isDestructive
        isLoading={revocation.isPending}
        error={revocation.error}
        onConfirm={() => revocation.mutate(device)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
