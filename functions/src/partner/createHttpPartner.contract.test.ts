import { createSandboxFixture } from '@aljihu/dev/sandbox/testing/createSandboxFixture';
import { describePartnerContract } from './testing/describePartnerContract';

describePartnerContract(createSandboxFixture);
