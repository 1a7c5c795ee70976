import type { AuthOperationName } from '@aljihu/contracts';
import {
  createPendingDevice,
  readLatestCode,
  receiveSignInCode,
  type TestUser,
} from '../harness/builders/access';
import { createTestDevice } from '../harness/createTestDevice';
import type { OperationSetups } from './OperationFixture';

async function selectContactRecovery({ client, contactPhone }: TestUser): Promise<void> {
  await client.setRecoveryMethod({ method: 'contact', contactPhone });
}

export const authSetups: OperationSetups<AuthOperationName> = {
  requestSignInCode: ({ user }) => ({ input: { phone: user.phoneNumber, language: 'en' } }),
  async verifySignInCode({ backend, user }) {
    const code = await receiveSignInCode(backend, user, user.phoneNumber);
    return { input: { phone: user.phoneNumber, code, deviceName: 'Itel A70', language: 'en' } };
  },
  async getApprovalStatus({ backend, user }) {
    const device = await createPendingDevice(backend, user);
    return { device, input: { deviceId: device.deviceId } };
  },
  async escalateDeviceApproval({ backend, user }) {
    const device = await createPendingDevice(backend, user);
    return { device, input: { deviceId: device.deviceId, reason: 'I lost my phone.' } };
  },
  async recoverWithPhrase({ backend, user }) {
    const device = await createPendingDevice(backend, user);
    return { device, input: { deviceId: device.deviceId, phrase: user.recoveryPhrase } };
  },
  async requestRecoveryCode({ backend, user }) {
    await selectContactRecovery(user);
    const device = await createPendingDevice(backend, user);
    return { device, input: { deviceId: device.deviceId } };
  },
  async recoverWithContact({ backend, user }) {
    await selectContactRecovery(user);
    const device = await createPendingDevice(backend, user);
    const { deviceId } = device;
    await device.client.requestRecoveryCode({ deviceId });
    return { device, input: { deviceId, code: await readLatestCode(backend, user.contactPhone) } };
  },
  lockAccountWithPhrase: ({ backend, user }) => ({
    device: createTestDevice(backend),
    input: { phone: user.phoneNumber, phrase: user.recoveryPhrase },
  }),
  async requestAccountLockCode({ backend, user }) {
    await selectContactRecovery(user);
    return {
      device: createTestDevice(backend),
      input: { phone: user.phoneNumber, contactPhone: user.contactPhone },
    };
  },
  async lockAccountWithContact({ backend, user }) {
    const { phoneNumber: phone, contactPhone } = user;
    const device = createTestDevice(backend);
    await selectContactRecovery(user);
    await device.client.requestAccountLockCode({ phone, contactPhone });
    return { device, input: { phone, code: await readLatestCode(backend, contactPhone) } };
  },
  getSupportContact: () => ({ input: {} }),
};
