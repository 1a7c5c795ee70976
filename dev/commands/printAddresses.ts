import { formatPhoneNumber } from '@aljihu/contracts';
import { CONSOLE_URL, DEV_PORTS, PREVIEW_URL, SANDBOX_URL } from '../environment/addresses';
import { LOG_DIRECTORY } from '../environment/directories';
import { DEV_AGENT_LOGIN } from '../harness/builders/support';
import { createCardNumber } from '../sandbox/testData';
import { DEMO_ACCOUNT } from '../seed/demoAccount';

export function printAddresses(lanAddress: string | undefined): void {
  console.log(`
Aljihu is ready. Press Ctrl-C to stop.

  Preview, new user       ${PREVIEW_URL}
  Preview, demo account   ${PREVIEW_URL}/?phone=demo
  Metro, for a phone      http://${lanAddress ?? 'localhost'}:${DEV_PORTS.phoneMetro}
  SMS and push inbox      ${SANDBOX_URL}/inbox
  Sandbox test data       ${SANDBOX_URL}
  Support console         ${CONSOLE_URL}
  Logs                    ${LOG_DIRECTORY}

  New user                any Nigerian mobile number; the code is in the inbox
  Test card               ${createCardNumber('succeeds', { serial: 23_456_789 })}, any future expiry, any CVV
  Demo account            ${formatPhoneNumber(DEMO_ACCOUNT.phoneNumber)}
  Its recovery phrase     ${DEMO_ACCOUNT.recoveryPhrase}
  Support agent           ${DEV_AGENT_LOGIN.email} / ${DEV_AGENT_LOGIN.password}
`);
}
