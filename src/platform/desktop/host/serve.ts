import type { AddressInfo } from 'node:net';
import fastifyStatic from '@fastify/static';
import { applyWSSHandler } from '@trpc/server/adapters/ws';
import fastify, { type FastifyInstance } from 'fastify';
import { WebSocketServer } from 'ws';
import { apiRouter } from '../../../engine/api/router';
import type { Engine } from '../../../engine/engine';
import { MB } from '../../../model/basics';
import { Problem } from '../../../model/problem';
import { API_ROUTE, SESSION_ROUTE, withToken } from '../protocol';
import { carriesToken, isOwnRequest, LOOPBACK, SECURITY_HEADERS } from './guard';
import { LaunchError } from './launch-error';

/** Room for the ids of some 300,000 items in one call. */
export const MAX_MESSAGE_BYTES = 16 * MB;

const REFUSAL =
  'Open Mac Storage Cleaner with the link that it printed in the terminal where it was started.\n';

interface ServeOptions {
  /** Calls wait until it is open. */
  engine: Promise<Engine>;
  /** The folder of the screens' web bundle: the only files that are ever served. */
  screens: string;
  token: string;
  /** The first of these that is free is taken. 0 stands for any. */
  ports: number[];
}

/** Serves the screens to this machine, and the engine's API to those who have the token. */
export async function serve({ engine, screens, token, ports }: ServeOptions) {
  const app = fastify({ forceCloseConnections: true });
  app.addHook('onRequest', (request, reply, next) => {
    reply.headers(SECURITY_HEADERS);
    if (isOwnRequest(request.raw)) next();
    else reply.code(403).send(REFUSAL);
  });
  app.get(SESSION_ROUTE, (request, reply) =>
    carriesToken(request.raw, token) ? reply.code(204).send() : reply.code(401).send(REFUSAL),
  );
  await app.register(fastifyStatic, { root: screens });
  // Each screen has an address of its own, which a reload asks for.
  app.setNotFoundHandler(({ method, headers }, reply) =>
    method === 'GET' && headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send(),
  );
  serveApi(app, engine, token);

  const port = await listen(app, ports);
  return { link: withToken('/', `http://${LOOPBACK}:${port}`, token), close: () => app.close() };
}

function serveApi(app: FastifyInstance, engine: Promise<Engine>, token: string) {
  const wss = new WebSocketServer({
    noServer: true,
    path: API_ROUTE,
    maxPayload: MAX_MESSAGE_BYTES,
    verifyClient: ({ req }, answer) => answer(isOwnRequest(req) && carriesToken(req, token), 403),
  });
  applyWSSHandler({
    wss,
    router: apiRouter,
    createContext: () => engine,
    onError({ error, path }) {
      const isFault = error.code === 'INTERNAL_SERVER_ERROR' && !(error.cause instanceof Problem);
      if (path && isFault) console.error(`${path} failed:`, error.cause ?? error);
    },
  });
  app.server.on('upgrade', (request, socket, head) =>
    wss.handleUpgrade(request, socket, head, (client) => wss.emit('connection', client, request)),
  );
  app.addHook('preClose', (done) => {
    wss.close();
    for (const client of wss.clients) client.terminate();
    done();
  });
}

async function listen(app: FastifyInstance, ports: number[]): Promise<number> {
  for (const port of ports) {
    try {
      await app.listen({ host: LOOPBACK, port });
      return (app.server.address() as AddressInfo).port;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    }
  }
  throw new LaunchError(
    `Port ${ports.join(', ')} is in use by another program. Set MSC_PORT to another, or leave it unset to get a free one.`,
  );
}
