import type { Device } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useDevices } from '../../queries/devices';
import { useDeviceSync } from '../../queries/deviceSync';
import { ApprovalSheet } from './ApprovalSheet';

/** The key changes when support approves a request, so a dismissed one is then shown again. */
function getRequestKey({ approval }: Device): string {
  return JSON.stringify(approval);
}

/** Keeps this device's record current, and shows each approval request over whatever is open. */
export function AccessEffects(): ReactNode {
  useDeviceSync();
  const { data: devices = [] } = useDevices({ isCacheOnly: true });
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const requestingDevice = devices.find(
    (device) => device.status === 'pending' && !dismissedKeys.includes(getRequestKey(device)),
  );

  return (
    <ApprovalSheet
      device={requestingDevice}
      onClose={() => setDismissedKeys(devices.map(getRequestKey))}
    />
  );
}
