import type { WalletOperationName } from '@aljihu/contracts';
import {
  createApprovedDevice,
  createPendingDevice,
  createRecoveryPhrase,
} from '../harness/builders/access';
import { createReminder, saveMemory, sendMessage } from '../harness/builders/assistant';
import { sendTransfer } from '../harness/builders/payments';
import { cardSetups } from './cardSetups';
import type { OperationFixture, OperationSetups } from './OperationFixture';
import { paymentSetups } from './paymentSetups';
import { setUpDispute } from './supportSetups';

async function setUpPendingDevice({
  backend,
  user,
}: OperationFixture): Promise<{ input: { deviceId: string } }> {
  return { input: { deviceId: (await createPendingDevice(backend, user)).deviceId } };
}

export const walletSetups: OperationSetups<WalletOperationName> = {
  ...cardSetups,
  ...paymentSetups,

  getProfile: () => ({ input: {} }),
  updateProfile: () => ({
    input: { language: 'ha', name: 'Ngozi Eze', notificationPreferences: { points: false } },
  }),
  syncDevice: () => ({ input: { pushToken: { provider: 'fcm', value: 'push-token' } } }),
  listDevices: () => ({ input: {} }),
  approveDevice: setUpPendingDevice,
  rejectDevice: setUpPendingDevice,
  revokeDevice: async ({ backend, user }) => ({
    input: { deviceId: (await createApprovedDevice(backend, user)).deviceId },
  }),
  signOut: () => ({ input: {} }),
  getRecoveryStatus: () => ({ input: {} }),
  setRecoveryMethod: () => ({ input: { method: 'phrase', phrase: createRecoveryPhrase() } }),

  openDispute: async ({ user }) => ({
    input: {
      transactionId: (await sendTransfer(user)).id,
      kind: 'unauthorized',
      reason: 'It was not me.',
    },
  }),
  getDispute: async (fixture) => ({ input: await setUpDispute(fixture) }),
  async listDisputes(fixture) {
    await setUpDispute(fixture);
    return { input: {} };
  },

  sendAssistantMessage: () => ({ input: { text: 'abeg load 5h MTN for my line' } }),
  async continueAssistantRequest({ user }) {
    const { key, openQuestion } = await sendMessage(user, 'buy MTN airtime for my line');
    if (!openQuestion) {
      throw new Error(`reply ${key} has no openQuestion`);
    }
    return {
      input: { request: { ...openQuestion.request, goal: 'freeze', cardId: user.card.id } },
    };
  },
  openReminder: async ({ user }) => ({ input: { itemId: (await createReminder(user)).id } }),
  async listAssistantItems({ user }) {
    await saveMemory(user);
    return { input: {} };
  },
  forgetAssistantItem: async ({ user }) => ({ input: { itemId: (await saveMemory(user)).id } }),
  extractTransferDetails: () => ({ input: { text: '0123456789 GTB Ada 5k' } }),
};
