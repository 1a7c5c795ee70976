import type * as z from 'zod';
import { PartnerUnavailableError } from '../PartnerUnavailableError';
import {
  partnerEndpoints,
  type EndpointName,
  type EndpointReply,
  type EndpointRequest,
} from '../wire/endpoints';
import { getRefusalStatus, refusalSchema, type RefusalCode } from '../wire/refusals';
import { parseJsonBody } from './parseJsonBody';
import { parseRetryAfterMs } from './parseRetryAfterMs';

export interface PartnerConnection {
  baseUrl: string;
  secretKey: string;
  /** Covers the whole exchange, including the response body. */
  timeoutMs: number;
}

type EndpointResult<Reply> = { ok: true; reply: Reply } | { ok: false; code: RefusalCode };

// This mapped type lets the compiler relate an endpoint's name to the type of its reply.
const endpoints: {
  [Name in EndpointName]: { path: string; reply: z.ZodType<EndpointReply<Name>> };
} = partnerEndpoints;

/** Returns a validated reply or refusal, and otherwise throws PartnerUnavailableError. */
export async function callEndpoint<Name extends EndpointName>(
  connection: PartnerConnection,
  name: Name,
  request: EndpointRequest<Name>,
): Promise<EndpointResult<EndpointReply<Name>>> {
  const { status, headers, body } = await postRequest(connection, name, request);

  if (status === 429 || status >= 500) {
    const retryAfterMs = parseRetryAfterMs(headers.get('retry-after'), Date.now());
    const reason = status === 429 ? 'rate_limited' : 'server_error';
    throw new PartnerUnavailableError(name, reason, retryAfterMs);
  }
  if (status === 200) {
    const reply = parseJsonBody(endpoints[name].reply, body);
    if (reply === null) throw new PartnerUnavailableError(name, 'malformed_reply');
    return { ok: true, reply };
  }
  // A proxy's 404 has no refusal body, and must not be read as "the partner has no such reference".
  const refusal = parseJsonBody(refusalSchema, body);
  if (refusal === null || getRefusalStatus(refusal.code) !== status) {
    throw new PartnerUnavailableError(name, 'unexpected_status');
  }
  return { ok: false, code: refusal.code };
}

/** For an endpoint that the partner has no reason to refuse. */
export async function fetchReply<Name extends EndpointName>(
  connection: PartnerConnection,
  name: Name,
  request: EndpointRequest<Name>,
): Promise<EndpointReply<Name>> {
  const result = await callEndpoint(connection, name, request);
  if (result.ok) return result.reply;
  throw new PartnerUnavailableError(name, 'unexpected_status');
}

/** For a lookup by id. Returns null when the partner answers `not_found`. */
export async function fetchOptionalReply<Name extends EndpointName>(
  connection: PartnerConnection,
  name: Name,
  request: EndpointRequest<Name>,
): Promise<EndpointReply<Name> | null> {
  const result = await callEndpoint(connection, name, request);
  if (result.ok) return result.reply;
  if (result.code === 'not_found') return null;
  throw new PartnerUnavailableError(name, 'unexpected_status');
}

async function postRequest(
  { baseUrl, secretKey, timeoutMs }: PartnerConnection,
  name: EndpointName,
  request: unknown,
): Promise<{ status: number; headers: Headers; body: string }> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(baseUrl.replace(/\/$/, '') + endpoints[name].path, {
      method: 'POST',
      headers: { authorization: `Bearer ${secretKey}`, 'content-type': 'application/json' },
      body: JSON.stringify(request),
      // Following a redirect would send the request's private values to another address.
      redirect: 'manual',
      signal,
    });
    return { status: response.status, headers: response.headers, body: await response.text() };
  } catch {
    throw new PartnerUnavailableError(name, signal.aborted ? 'timeout' : 'connection_failed');
  }
}
