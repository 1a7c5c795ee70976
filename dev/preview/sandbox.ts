import { SANDBOX_URL } from '../environment/addresses';
import { createSandboxClient } from '../sandbox/sandboxClient';

export const sandbox = createSandboxClient(SANDBOX_URL);
