import { renderConsole } from '@aljihu/console/src/renderConsole';
import { initializeFirebase } from '@aljihu/console/src/services/initializeFirebase';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../environment/addresses';

const { auth, functions } = initializeFirebase({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' });
connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}`, { disableWarnings: true });
connectFunctionsEmulator(functions, LOOPBACK_HOST, DEV_PORTS.functions);

renderConsole({ auth, functions });
