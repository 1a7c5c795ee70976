import { useState, type ReactNode } from 'react';
import { useDevices } from '../../queries/devices';
import { useDeviceSync } from '../../queries/deviceSync';
import { ApprovalSheet } from './ApprovalSheet';

/** Keeps this device's record current, and shows each approval request over whatever is open. */
export function AccessEffects(): ReactNode {
  useDeviceSync();
  const { data: devices = [] } = useDevices({ isCacheOnly: true });
  const [dismissedCodes, setDismissedCodes] = useState<string[]>([]);
  const device = devices.find(
    ({ approval }) => approval && !dismissedCodes.includes(approval.requestCode),
  );

  function dismissRequests(): void {
    setDismissedCodes(devices.flatMap(({ approval }) => approval?.requestCode ?? []));
  }

  return <ApprovalSheet device={device} onClose={dismissRequests} />;
}
