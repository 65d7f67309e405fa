import { z } from 'zod';
import type { WireRow } from './wireRows';

export const SYNC_LIMITS = {
  bodyBytes: 8 * 1024 * 1024,
  rowsPerPush: 5000,
  rowsPerPage: 1000,
} as const;

const REJECTION_REASONS = [
  'invalid',
  'repeatedId',
  'entryRewritten',
  'futureStamp',
  'tooLarge',
] as const;

export type RejectionReason = (typeof REJECTION_REASONS)[number];

export interface WireChange {
  id: string;
  rows: WireRow[];
}

export interface PushRequest {
  /** The last `serverTime` that this phone got, by which a restored server is noticed. */
  seen: string | null;
  changes: WireChange[];
}

export interface PullRequest {
  since: string | null;
  seen: string | null;
  limit: number;
}

const times = {
  /** The company's clock. It is never a cursor. */
  serverTime: z.string(),
  /** Milliseconds since the epoch. */
  wallTime: z.int(),
};

const rejection = z.object({
  id: z.string(),
  // A later server may know more reasons.
  reason: z.enum(REJECTION_REASONS).catch('invalid'),
  /** For whoever reads the server's log. */
  detail: z.string().optional(),
});

const company = z.object({ id: z.string(), name: z.string(), rowCount: z.int() });
const reset = z.object({ reset: z.literal(true) });
const receipt = z.object({ ...times, rejected: z.array(rejection) });
const page = z.object({
  ...times,
  company,
  // Read one at a time, so that no row can spoil its page.
  rows: z.array(z.unknown()),
  since: z.string(),
  more: z.boolean(),
});

export const pushReplySchema = z.union([receipt, reset]);
export const pullReplySchema = z.union([page, reset]);

export type Rejection = z.infer<typeof rejection>;
export type Company = z.infer<typeof company>;
export type Reset = z.infer<typeof reset>;
export type Receipt = z.infer<typeof receipt>;
export type PulledPage = z.infer<typeof page>;
