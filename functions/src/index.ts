import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import * as logger from 'firebase-functions/logger';
import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createDatabase } from './database/createDatabase';
import type { Dependencies } from './dependencies';
import { memoizeResult } from './memoizeResult';
import type { PushSender } from './notifications/PushSender';
import { createHttpPartner } from './partner/createHttpPartner';
import { createCloudTasksScheduler } from './tasks/createCloudTasksScheduler';

const PARTNER_TIMEOUT_MS = 10_000;

const partnerBaseUrl = defineString('PARTNER_BASE_URL');
const apnsKeyId = defineString('APNS_KEY_ID');
const apnsTeamId = defineString('APNS_TEAM_ID');
const isApnsProduction = defineBoolean('APNS_PRODUCTION', { default: true });
const partnerSecretKey = defineSecret('PARTNER_SECRET_KEY');
const partnerWebhookSecret = defineSecret('PARTNER_WEBHOOK_SECRET');
const apnsPrivateKey = defineSecret('APNS_PRIVATE_KEY');
const hashSecret = defineSecret('HASH_SECRET');

const app = initializeApp();

// The FCM and APNs libraries load on the first push, so a cold start that only reads skips them.
async function loadPushSender(): Promise<PushSender> {
  const { getMessaging } = await import('firebase-admin/messaging');
  const { default: apn } = await import('@parse/node-apn');
  const { createPushSender } = await import('./notifications/createPushSender');
  const apnsProvider = new apn.Provider({
    token: { key: apnsPrivateKey.value(), keyId: apnsKeyId.value(), teamId: apnsTeamId.value() },
    production: isApnsProduction.value(),
  });
  return createPushSender({ messaging: getMessaging(app), apnsProvider, clock: Date });
}

function createProductionDependencies(): Dependencies {
  const getPushSender = memoizeResult(loadPushSender);
  return {
    database: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    partner: createHttpPartner({
      baseUrl: partnerBaseUrl.value(),
      secretKey: partnerSecretKey.value(),
      webhookSecret: partnerWebhookSecret.value(),
      timeoutMs: PARTNER_TIMEOUT_MS,
    }),
    clock: Date,
    pollScheduler: createCloudTasksScheduler(getFunctions(app)),
    pushSender: {
      sendPush: async (token, message) => (await getPushSender()).sendPush(token, message),
      updateLiveActivity: async (token, update) =>
        (await getPushSender()).updateLiveActivity(token, update),
    },
    logger,
    hashSecret: hashSecret.value(),
  };
}

export const {
  handleAuthCall,
  handleWalletCall,
  handleSupportCall,
  handlePartnerRequest,
  pollTransaction,
  pollOverdueTransactions,
  reconcileLedger,
  retryPartnerRequests,
} = createFunctions(createProductionDependencies, [
  partnerSecretKey,
  partnerWebhookSecret,
  apnsPrivateKey,
  hashSecret,
]);
