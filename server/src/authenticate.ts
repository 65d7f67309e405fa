import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { readSyncCode } from '../../src/domain/syncCode';
import { findCompanyId } from './companies';
import type { Postgres } from './postgres';
import { HttpRefusal } from './refusal';

declare module 'fastify' {
  interface FastifyRequest {
    companyId: number;
  }
}

const FAILURES_PER_MINUTE = 30;

const codeInQuery = z.object({ code: z.coerce.string().optional() });

function codesIn({ headers, query }: FastifyRequest): Set<string | null> {
  const bearer = /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1];
  const given = [bearer, codeInQuery.parse(query).code];
  return new Set(given.flatMap(code => (code ? [readSyncCode(code)] : [])));
}

/** A hook that finds the request's company before its body is read. */
export function authenticator(app: FastifyInstance, postgres: Postgres) {
  app.decorateRequest('companyId', 0);
  const countFailure = app.createRateLimit({ max: FAILURES_PER_MINUTE, timeWindow: '1 minute' });

  return async function authenticate(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const codes = codesIn(request);
    const [code] = codes;
    const companyId = code && codes.size === 1 ? await findCompanyId(postgres.query, code) : null;
    if (companyId !== null) {
      request.companyId = companyId;
      return;
    }

    // Only failures count, so one phone with an old code cannot shut out the rest of its office.
    const limit = await countFailure(request);
    if (!limit.isAllowed && limit.isExceeded) {
      reply.header('Retry-After', limit.ttlInSeconds);
      throw new HttpRefusal(429, `More than ${FAILURES_PER_MINUTE} wrong sync codes in a minute`);
    }
    if (codes.size > 1) throw new HttpRefusal(403, 'The bearer header and ?code= differ');
    reply.header('WWW-Authenticate', 'Bearer');
    throw new HttpRefusal(401, 'Sync code not recognised');
  };
}
