import { getSupportContact } from '../../auth/getSupportContact';
import { requestSignInCode } from '../../auth/requestSignInCode';
import { signOut } from '../../auth/signOut';
import { verifySignInCode } from '../../auth/verifySignInCode';
import { approveDevice } from '../../devices/approveDevice';
import { escalateDeviceApproval } from '../../devices/escalateDeviceApproval';
import { getApprovalStatus } from '../../devices/getApprovalStatus';
import { listDevices } from '../../devices/listDevices';
import { rejectDevice } from '../../devices/rejectDevice';
import { revokeDevice } from '../../devices/revokeDevice';
import { syncDevice } from '../../devices/syncDevice';
import { getProfile } from '../../profile/getProfile';
import { updateProfile } from '../../profile/updateProfile';
import { getRecoveryStatus } from '../../recovery/getRecoveryStatus';
import { lockAccountWithContact } from '../../recovery/lockAccountWithContact';
import { lockAccountWithPhrase } from '../../recovery/lockAccountWithPhrase';
import { recoverWithContact } from '../../recovery/recoverWithContact';
import { recoverWithPhrase } from '../../recovery/recoverWithPhrase';
import { requestAccountLockCode } from '../../recovery/requestAccountLockCode';
import { requestRecoveryCode } from '../../recovery/requestRecoveryCode';
import { setRecoveryMethod } from '../../recovery/setRecoveryMethod';

export const authHandlers = {
  escalateDeviceApproval,
  getApprovalStatus,
  getSupportContact,
  lockAccountWithContact,
  lockAccountWithPhrase,
  recoverWithContact,
  recoverWithPhrase,
  requestAccountLockCode,
  requestRecoveryCode,
  requestSignInCode,
  verifySignInCode,
};

export const accessHandlers = {
  approveDevice,
  getProfile,
  getRecoveryStatus,
  listDevices,
  rejectDevice,
  revokeDevice,
  setRecoveryMethod,
  signOut,
  syncDevice,
  updateProfile,
};
