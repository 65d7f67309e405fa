import { z } from 'zod';
import { SYNC_LIMITS } from '../../src/domain/wire';
import { HttpRefusal } from './refusal';

const tick = z
  .string()
  .regex(/^\d{0,18}$/, 'Expected a value that this server gave out')
  .nullish()
  .transform(given => given || null);

const pushRequest = z.object({
  seen: tick,
  // The rows are checked change by change, so that a bad one is rejected alone.
  changes: z.array(z.object({ id: z.string().min(1).max(100), rows: z.array(z.unknown()) })),
});

const pullRequest = z.object({
  since: tick,
  seen: tick,
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(SYNC_LIMITS.rowsPerPage)
    .default(SYNC_LIMITS.rowsPerPage),
});

function read<Request>(schema: z.ZodType<Request>, given: unknown): Request {
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  throw new HttpRefusal(400, z.prettifyError({ issues: error.issues.slice(0, 3) }));
}

function requireWithinLimit(count: number, what: string): void {
  if (count > SYNC_LIMITS.rowsPerPush)
    throw new HttpRefusal(413, `A push takes at most ${SYNC_LIMITS.rowsPerPush} ${what}`);
}

export function readPushRequest(body: unknown) {
  // Counted first, so that a flood of malformed changes is not examined one by one.
  const { changes } = read(z.object({ changes: z.custom<unknown[]>(Array.isArray) }), body);
  requireWithinLimit(changes.length, 'changes');
  const request = read(pushRequest, body);
  requireWithinLimit(
    request.changes.reduce((sum, change) => sum + change.rows.length, 0),
    'rows',
  );
  return request;
}

export const readPullRequest = (query: unknown) => read(pullRequest, query);
