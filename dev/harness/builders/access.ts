import { randomInt, randomUUID } from 'node:crypto';
import type { Language, OperationOutput, SignInState } from '@aljihu/contracts';
import { generateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import type { Backend } from '../Backend';
import { createTestDevice, type TestDevice } from '../createTestDevice';

/** A signed-in device of an account. */
export interface TestUser extends TestDevice {
  userId: string;
  deviceId: string;
  phoneNumber: string;
  customToken: string;
  inviteCode: string;
  /** Valid only when the recovery method is `phrase`. */
  recoveryPhrase: string;
  /** Valid only when the recovery method is `contact`. */
  contactPhone: string;
}

interface PendingTestDevice extends TestDevice {
  deviceId: string;
  requestCode: string;
}

interface SignInOptions {
  language?: Language;
  deviceName?: string;
}

interface DeviceOptions extends SignInOptions {
  privateKey?: string;
}

export interface UserOptions extends DeviceOptions {
  phoneNumber?: string;
  /** Defaults to a fixed name. Null leaves it unset, as it is before the first transfer. */
  name?: string | null;
  /** Defaults to `phrase`. */
  recoveryMethod?: 'phrase' | 'contact' | 'none';
  recoveryPhrase?: string;
}

/** Returns a random MTN number. */
export function createPhoneNumber(): string {
  return `+234803${String(randomInt(10_000_000)).padStart(7, '0')}`;
}

export function createRecoveryPhrase(): string {
  return generateMnemonic(wordlist);
}

/** Returns the code in the latest SMS to phoneNumber. */
export async function readLatestCode({ sandbox }: Backend, phoneNumber: string): Promise<string> {
  const messages = await sandbox.listSms(phoneNumber);
  const code = messages.at(-1)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`the latest of ${messages.length} SMS messages to phoneNumber has no code`);
  }
  return code;
}

/** Requests a sign-in code for device, and returns it. */
export async function receiveSignInCode(
  backend: Backend,
  device: TestDevice,
  phoneNumber: string,
): Promise<string> {
  await device.client.requestSignInCode({ phone: phoneNumber, language: 'en' });
  return readLatestCode(backend, phoneNumber);
}

export function enterSignInCode(
  device: TestDevice,
  phoneNumber: string,
  code: string,
  { language = 'en', deviceName = 'Tecno Spark 20' }: SignInOptions = {},
): Promise<OperationOutput<'verifySignInCode'>> {
  return device.client.verifySignInCode({ phone: phoneNumber, code, language, deviceName });
}

export async function signInWithCode(
  backend: Backend,
  device: TestDevice,
  phoneNumber: string,
  options?: SignInOptions,
): Promise<OperationOutput<'verifySignInCode'>> {
  const code = await receiveSignInCode(backend, device, phoneNumber);
  return enterSignInCode(device, phoneNumber, code, options);
}

function assertStatus<Status extends SignInState['status']>(
  state: SignInState,
  expectedStatus: Status,
): asserts state is Extract<SignInState, { status: Status }> {
  if (state.status !== expectedStatus) {
    throw new Error(`sign-in status is ${state.status}, expected ${expectedStatus}`);
  }
}

async function startSession(
  device: TestDevice,
  state: SignInState,
  { recoveryPhrase, contactPhone }: Pick<TestUser, 'recoveryPhrase' | 'contactPhone'>,
): Promise<TestUser> {
  assertStatus(state, 'trusted');
  const { deviceId, customToken, profile } = state;
  await device.connection.signInWithCustomToken(customToken);
  return {
    ...device,
    deviceId,
    customToken,
    userId: profile.id,
    phoneNumber: profile.phone,
    inviteCode: profile.inviteCode,
    recoveryPhrase,
    contactPhone,
  };
}

/** Creates an account, signed in on its first device. */
export async function createUser(backend: Backend, options: UserOptions = {}): Promise<TestUser> {
  const {
    phoneNumber = createPhoneNumber(),
    name = 'Amina Bello',
    recoveryMethod = 'phrase',
    recoveryPhrase = createRecoveryPhrase(),
  } = options;
  const contactPhone = createPhoneNumber();
  const device = createTestDevice(backend, options.privateKey);
  const state = await signInWithCode(backend, device, phoneNumber, options);
  const user = await startSession(device, state, { recoveryPhrase, contactPhone });

  if (recoveryMethod === 'phrase') {
    await user.client.setRecoveryMethod({ method: 'phrase', phrase: recoveryPhrase });
  }
  if (recoveryMethod === 'contact') {
    await user.client.setRecoveryMethod({ method: 'contact', contactPhone });
  }
  if (name !== null) {
    await user.client.updateProfile({ name });
  }
  return user;
}

/** Registers a new FCM token for the user's device, and returns it. */
export async function registerPushToken({ client }: TestDevice): Promise<string> {
  const value = randomUUID();
  await client.syncDevice({ pushToken: { provider: 'fcm', value } });
  return value;
}

/** An account's unknown devices share one sign-in code per 30 s, so advance the clock between two. */
export async function createPendingDevice(
  backend: Backend,
  user: TestUser,
  { privateKey, deviceName = 'Infinix Hot 40' }: DeviceOptions = {},
): Promise<PendingTestDevice> {
  const device = createTestDevice(backend, privateKey);
  const state = await signInWithCode(backend, device, user.phoneNumber, { deviceName });
  assertStatus(state, 'pending');
  return { ...device, deviceId: state.deviceId, requestCode: state.requestCode };
}

export async function createEscalatedDevice(
  backend: Backend,
  user: TestUser,
  reason = 'My old phone was stolen, and I cannot find my recovery phrase.',
): Promise<PendingTestDevice> {
  const device = await createPendingDevice(backend, user);
  await device.client.escalateDeviceApproval({ deviceId: device.deviceId, reason });
  return device;
}

export function pollApproval({
  client,
  deviceId,
}: Pick<PendingTestDevice, 'client' | 'deviceId'>): Promise<SignInState> {
  return client.getApprovalStatus({ deviceId });
}

/** Polls once and signs in. It throws unless the approval has taken effect. */
export async function signInApprovedDevice(
  user: TestUser,
  device: PendingTestDevice,
): Promise<TestUser> {
  return startSession(device, await pollApproval(device), user);
}

/** Returns the same account on a second device, which the first one approved. */
export async function createApprovedDevice(
  backend: Backend,
  user: TestUser,
  options?: DeviceOptions,
): Promise<TestUser> {
  const device = await createPendingDevice(backend, user, options);
  await user.client.approveDevice({ deviceId: device.deviceId });
  return signInApprovedDevice(user, device);
}

/** Returns the same account on a restricted device that used the phrase. It revokes the others. */
export async function createRecoveredDevice(backend: Backend, user: TestUser): Promise<TestUser> {
  const device = await createPendingDevice(backend, user);
  const { deviceId } = device;
  const state = await device.client.recoverWithPhrase({ deviceId, phrase: user.recoveryPhrase });
  return startSession(device, state, user);
}
