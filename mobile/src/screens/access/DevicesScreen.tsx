import type { Device } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApprovalSheet } from '../../components/access/ApprovalSheet';
import { NotificationPermissionNotice } from '../../components/access/NotificationPermissionNotice';
import { TrustedDeviceRow } from '../../components/access/TrustedDeviceRow';
import { ListGroup, ListRow, Notice, QueryState, Screen, Section, Text } from '../../components/ui';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useDevices } from '../../queries/devices';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormats();
  const query = useDevices();
  const [openedDeviceId, setOpenedDeviceId] = useState<string | null>(null);

  function renderDevices(devices: Device[]): ReactNode {
    const pendingDevices = devices.filter((device) => device.status === 'pending');
    const trustedDevices = devices.filter((device) => device.status === 'trusted');
    const restrictedUntil = devices.find((device) => device.isCurrent)?.restrictedUntil ?? null;
    return (
      <>
        {restrictedUntil !== null && (
          <Notice
            tone="pending"
            message={t('access.devices.restricted', { time: formatDateTime(restrictedUntil) })}
          />
        )}
        {pendingDevices.length > 0 && (
          <Section title={t('access.devices.pending')}>
            <ListGroup>
              {pendingDevices.map(({ id, name, approval }) => (
                <ListRow
                  key={id}
                  icon="time"
                  tone="pending"
                  title={name}
                  subtitle={approval?.requestCode}
                  onPress={() => setOpenedDeviceId(id)}
                />
              ))}
            </ListGroup>
          </Section>
        )}
        <Section title={t('access.devices.trusted')}>
          <ListGroup>
            {trustedDevices.map((device) => (
              <TrustedDeviceRow key={device.id} device={device} />
            ))}
          </ListGroup>
          <Text variant="detail" color="textSecondary">
            {t('access.devices.hint')}
          </Text>
        </Section>
        <NotificationPermissionNotice />
        <ApprovalSheet
          device={pendingDevices.find(({ id }) => id === openedDeviceId)}
          onClose={() => setOpenedDeviceId(null)}
        />
      </>
    );
  }

  return (
    <Screen title={t('access.devices.title')} onRefresh={query.refetch}>
      <QueryState query={query}>{renderDevices}</QueryState>
    </Screen>
  );
}
