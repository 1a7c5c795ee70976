import type { Auth } from 'firebase-admin/auth';
import type { Database } from './database/createDatabase';
import type { PushSender } from './notifications/PushSender';
import type { PaymentsPartner } from './partner/PaymentsPartner';

export interface Clock {
  /** Epoch milliseconds, as `Date.now` returns. */
  now(): number;
}

export interface PollScheduler {
  /** Runs pollTransaction at runAt. A task can be late, repeated or lost. */
  schedulePoll(transactionId: string, runAt: number): Promise<void>;
}

/** Log fields hold ids, codes and counts only: never a phone number, account number or name. */
type LogFields = Record<string, string | number | boolean | null>;

export interface Logger {
  info(message: string, fields: LogFields): void;
  warn(message: string, fields: LogFields): void;
  error(message: string, fields: LogFields): void;
}

/** Everything that an entry point supplies to the functions. */
export interface Dependencies {
  database: Database;
  auth: Auth;
  partner: PaymentsPartner;
  clock: Clock;
  pollScheduler: PollScheduler;
  pushSender: PushSender;
  logger: Logger;
  /** HMAC key for stored hashes of one-time codes, rate limit subjects and BVN fingerprints. */
  hashSecret: string;
}
