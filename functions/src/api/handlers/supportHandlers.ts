import { declineDispute } from '../../disputes/declineDispute';
import { getDispute } from '../../disputes/getDispute';
import { listDisputes } from '../../disputes/listDisputes';
import { openDispute } from '../../disputes/openDispute';
import { refundDispute } from '../../disputes/refundDispute';
import { addCaseNote } from '../../support/addCaseNote';
import { closeCase } from '../../support/closeCase';
import { getCase } from '../../support/getCase';
import { listCases } from '../../support/listCases';
import { recordPaymentOutcome } from '../../support/recordPaymentOutcome';
import { resolveDeviceCase } from '../../support/resolveDeviceCase';
import { searchCases } from '../../support/searchCases';
import { updateCaseStatus } from '../../support/updateCaseStatus';

export const disputeHandlers = { getDispute, listDisputes, openDispute };

export const supportHandlers = {
  addCaseNote,
  closeCase,
  declineDispute,
  getCase,
  listCases,
  recordPaymentOutcome,
  refundDispute,
  resolveDeviceCase,
  searchCases,
  updateCaseStatus,
};
