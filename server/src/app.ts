import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { screenChanges } from '../../src/domain/admission';
import { SYNC_LIMITS } from '../../src/domain/wire';
import { authenticator } from './authenticate';
import { pull, push } from './journal';
import { PostgresFailure, type Postgres } from './postgres';
import { HttpRefusal } from './refusal';
import { readPullRequest, readPushRequest } from './requests';
import type { Settings } from './settings';

const REQUEST_TIMEOUT_MS = 60_000;
const REJECTIONS_LOGGED = 10;

// The route and never the URL, which may hold a code.
const describeRequest = ({ method, routeOptions, ip }: FastifyRequest) => ({
  method,
  route: routeOptions.url,
  ip,
});

function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const answer = (status: number, message: string) => reply.code(status).send({ error: message });
  if (error instanceof PostgresFailure) {
    request.log.error({ reason: error.message }, 'PostgreSQL is unavailable');
    return answer(503, 'The database is unavailable. Try again shortly');
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return answer(413, `A push takes at most ${SYNC_LIMITS.bodyBytes} bytes`);
  if (error.statusCode && error.statusCode < 500) return answer(error.statusCode, error.message);
  request.log.error(error);
  return answer(500, 'The server failed');
}

export async function buildApp(
  postgres: Postgres,
  settings: Pick<Settings, 'LOG_LEVEL' | 'TRUST_PROXY'>,
) {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers: { req: describeRequest } },
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: SYNC_LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  await app.register(rateLimit, { global: false });
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new HttpRefusal(404, 'This server has POST /sync/push and GET /sync/pull');
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('Cache-Control', 'no-store');
    // Or a shutdown would wait for this phone to hang up.
    if (!app.server.listening) reply.header('Connection', 'close');
    done();
  });
  const withCompany = { onRequest: authenticator(app, postgres) };

  app.post('/sync/push', withCompany, async ({ body, companyId, log }) => {
    const { seen, changes } = readPushRequest(body);
    const screened = screenChanges(changes);
    const reply = await postgres.transaction(query => push(query, companyId, seen, screened.sound));
    if ('reset' in reply) return reply;
    const rejected = [...screened.rejected, ...reply.rejected];
    if (rejected.length > 0)
      log.warn({ companyId, rejected: rejected.slice(0, REJECTIONS_LOGGED) }, 'Changes rejected');
    return { ...reply, rejected };
  });

  app.get('/sync/pull', withCompany, async ({ query, companyId }, reply) => {
    const page = await pull(postgres.query, companyId, readPullRequest(query));
    return reply.type('application/json').send(page);
  });

  return app;
}
