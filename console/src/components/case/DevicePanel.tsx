import type { CaseDevice } from '@aljihu/contracts';
import type { ReactElement } from 'react';
import { formatDateTime } from '../../text/formatTime';
import { Badge, type BadgeProps } from '../ui/Badge';
import { DetailList } from '../ui/DetailList';
import { Panel } from '../ui/Panel';

const DEVICE_STATUS_BADGES: Record<CaseDevice['status'], BadgeProps> = {
  pending: { label: 'Pending', tone: 'pending' },
  trusted: { label: 'Trusted', tone: 'success' },
  revoked: { label: 'No access', tone: 'error' },
};

export function DevicePanel({ device }: { device: CaseDevice }): ReactElement {
  const effectiveAt = device.status === 'revoked' ? null : device.supportApprovalEffectiveAt;
  return (
    <Panel title="Device" trailing={<Badge {...DEVICE_STATUS_BADGES[device.status]} />}>
      <DetailList
        details={{
          Name: device.name,
          'Request ID': device.requestCode,
          'First seen': formatDateTime(device.createdAt),
          'Can sign in from': effectiveAt === null ? null : formatDateTime(effectiveAt),
        }}
      />
    </Panel>
  );
}
