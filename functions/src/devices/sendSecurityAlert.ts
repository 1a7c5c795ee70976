import type { DeviceDocument } from '../database/accessCollections';
import type { Dependencies } from '../dependencies';
import { translateMessage } from '../i18n/translateMessage';
import { notifyUser } from '../notifications/notifyUser';

type SecurityEvent = 'approvalRequested' | 'supportApproved' | 'recoveryUsed' | 'recoveryChanged';

/** Tells the account's trusted devices about an event that concerns device. */
export function sendSecurityAlert(
  dependencies: Dependencies,
  event: SecurityEvent,
  device: DeviceDocument,
): Promise<void> {
  const parameters = { deviceName: device.name, requestCode: device.approval?.requestCode ?? '' };
  return notifyUser(dependencies, device.userId, 'security', (language) => ({
    title: translateMessage(language, `access.${event}.title`),
    body: translateMessage(language, `access.${event}.body`, parameters),
    url: 'aljihu://devices',
    collapseKey: device.id,
  }));
}
