import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** An HTTP server on loopback that records each request. `answer` gives `[status, body]`. */
export async function listenHttp(answer) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const received = {
      url: request.url,
      headers: request.headers,
      body: await text(request).catch(() => ''),
    };
    requests.push(received);
    const [status, body] = await answer(received);
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  return { url: `http://127.0.0.1:${server.address().port}`, requests, close };
}
