import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** An HTTP server that records each request. `answer` gives `[status, body]`. */
export async function httpPeer(answer) {
  const requests = [];
  const server = http.createServer(async (request, response) => {
    const received = { url: request.url, headers: request.headers, body: await text(request) };
    requests.push(received);
    const [status, body] = await answer(received);
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  onTestFinished(close);
  return { url: `http://127.0.0.1:${server.address().port}`, requests, close };
}

/** A line to the service at `url` that a test can cut, at once or when a given text is about to cross it. */
export async function lineTo(url, defaultPort) {
  const { hostname, port } = new URL(url);
  const sockets = new Set();
  let isCut = false;
  let fatalText;
  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  const server = net.createServer((near) => {
    if (isCut) return void near.destroy();
    const far = net.connect(Number(port || defaultPort), hostname);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
    near.on('data', (bytes) => (fatalText && bytes.includes(fatalText) ? cut() : far.write(bytes)));
    near.on('close', () => far.destroy());
    far.pipe(near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    cut();
  });
  return {
    url: Object.assign(new URL(url), { host: `127.0.0.1:${server.address().port}` }).href,
    cut,
    cutAt: (text) => void (fatalText = text),
    mend() {
      isCut = false;
      fatalText = undefined;
    },
  };
}
