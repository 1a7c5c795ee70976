type PartnerUnavailableReason =
  | 'timeout'
  | 'connection_failed'
  | 'server_error'
  | 'rate_limited'
  | 'malformed_reply'
  | 'unexpected_status';

/** The partner gave no usable reply. The message holds no request or reply value. */
export class PartnerUnavailableError extends Error {
  readonly reason: PartnerUnavailableReason;
  readonly retryAfterMs: number | null;

  constructor(
    endpointName: string,
    reason: PartnerUnavailableReason,
    retryAfterMs: number | null = null,
  ) {
    super(`Partner endpoint ${endpointName} failed with reason ${reason}`);
    this.name = 'PartnerUnavailableError';
    this.reason = reason;
    this.retryAfterMs = retryAfterMs;
  }
}
