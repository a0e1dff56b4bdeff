import Fastify, { LogController, type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import pg from 'pg';
import { NoVerdict } from './billing-service';
import { Refusal } from './refusal';
import { BadRequest } from './requests';

const MAX_BODY_BYTES = 16_384;

export interface LogStream {
  write(line: string): void;
}

/** The listener, with what all routes share: their log lines and their answers to a failure. */
export function createHttp(trustProxy: string | undefined, stream: LogStream): FastifyInstance {
  const http = Fastify({
    trustProxy: trustProxy ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 10_000,
    // Fastify's own lines hold the client's address and the query string, which has the install id.
    logController: new LogController({ disableRequestLogging: true }),
    logger: { stream, serializers: { err: withoutText } },
  });
  http.removeContentTypeParser('text/plain');

  http.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    // A connection that was busy when the shutdown began would be kept alive, and hold it up for a minute.
    if (!http.server.listening) reply.header('connection', 'close');
  });
  http.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
  });

  http.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ error: 'not_found', message: 'There is no such route.' }),
  );
  http.setErrorHandler((error: FastifyError, request, reply) => {
    if (error instanceof Refusal) return refuse(reply, error);
    if (error instanceof BadRequest) {
      return reply.code(400).send({ error: 'bad_request', field: error.field, message: error.message });
    }
    if (error.statusCode && error.statusCode < 500) {
      return reply
        .code(error.statusCode)
        .send({ error: 'bad_request', field: 'body', message: error.message });
    }
    request.log.error({ err: error }, 'request failed');
    if (isOutage(error)) return refuse(reply, new Refusal('server_unavailable'));
    return reply.code(500).send({ error: 'internal', message: 'The server failed.' });
  });
  return http;
}

function refuse(reply: FastifyReply, { status, code, message, reason }: Refusal) {
  return reply.code(status).send({ error: code, message, reason });
}

/** SQLSTATE classes that blame the statement: bad data, a broken constraint, bad syntax. */
const OWN_FAULT = /^(22|23|42)/;

/** pg, nodemailer and sockets report a lost peer as a plain `Error`. A fault of this program is a subclass. */
function isOutage(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return !OWN_FAULT.test(error.code ?? '');
  return error.constructor === Error || error instanceof AggregateError || error instanceof NoVerdict;
}

/** A message can quote a row or a recipient, so only an error's kind and place are logged. */
function withoutText(error: Error & { code?: unknown }): {
  type: string;
  message: string;
  stack: string;
  cause?: object;
} {
  return {
    type: error.constructor.name,
    message: typeof error.code === 'string' ? error.code : error.name,
    stack: (error.stack?.replace(error.message, '').match(/^ +at .*/gm) ?? []).join('\n'),
    cause: error.cause instanceof Error ? withoutText(error.cause) : undefined,
  };
}
