import { dispatchCall } from '@aljihu/functions/src/api/dispatchCall';
import type { Call } from '@aljihu/functions/src/api/runOperation';
import type { Dependencies } from '@aljihu/functions/src/dependencies';
import { AUTH_EMULATOR_URL, LOOPBACK_HOST } from '../environment/addresses';
import type { Connection } from './Backend';

const AUTH_API_URL = `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com/v1`;

function copyThroughJson(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value));
}

/** Calls the dispatcher directly, with the claims of an ID token that the Auth emulator issued. */
export function createInProcessConnection(dependencies: Dependencies): Connection {
  let token: Call['token'] = null;

  async function signIn(method: string, credentials: Record<string, string>): Promise<void> {
    const targetProjectId = dependencies.auth.app.options.projectId;
    const response = await fetch(`${AUTH_API_URL}/accounts:${method}`, {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ ...credentials, targetProjectId, returnSecureToken: true }),
    });
    if (!response.ok) {
      throw new Error(`${method} returned HTTP ${response.status}: ${await response.text()}`);
    }
    const { idToken } = (await response.json()) as { idToken: string };
    const [, encodedClaims = ''] = idToken.split('.');
    const claims = JSON.parse(Buffer.from(encodedClaims, 'base64url').toString()) as {
      sub: string;
      auth_time: number;
    };
    token = { ...claims, uid: claims.sub };
  }

  return {
    async callFunction(name, request) {
      const call = { data: copyThroughJson(request), token, ipAddress: LOOPBACK_HOST };
      return copyThroughJson(await dispatchCall(dependencies, name, call));
    },
    signInWithCustomToken: (customToken) => signIn('signInWithCustomToken', { token: customToken }),
    signInWithPassword: (email, password) => signIn('signInWithPassword', { email, password }),
  };
}
