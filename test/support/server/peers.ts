import { once } from 'node:events';
import net from 'node:net';
import { onTestFinished } from 'vitest';
import { listenHttp } from './http';

/** An HTTP server for the length of one test. */
export async function httpPeer(answer) {
  const peer = await listenHttp(answer);
  onTestFinished(peer.close);
  return peer;
}

/** A line to the service at `url` that a test can cut, at once or when a given text is about to cross it. */
export async function lineTo(url, defaultPort) {
  const { hostname, port: givenPort, searchParams } = new URL(url);
  const port = Number(givenPort || defaultPort);
  const socketFolder = searchParams.get('host');
  searchParams.delete('host');
  const sockets = new Set();
  let isCut = false;
  let fatalText;
  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  const server = net.createServer((near) => {
    if (isCut) return void near.destroy();
    const far = socketFolder ? net.connect(`${socketFolder}/.s.PGSQL.${port}`) : net.connect(port, hostname);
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
    url: Object.assign(new URL(url), { host: `127.0.0.1:${server.address().port}`, search: searchParams })
      .href,
    cut,
    cutAt: (text) => void (fatalText = text),
    mend() {
      isCut = false;
      fatalText = undefined;
    },
  };
}
