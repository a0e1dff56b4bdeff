import net from 'node:net';
import { text } from 'node:stream/consumers';
import { go, see, tap, type } from './app';

export async function switchEndpointOn(port) {
  await go('Settings');
  await tap('Port, 47800');
  await type('Port', String(port));
  await tap('Save');
  await see(String(port));
  await tap('Local endpoint', 'switch');
}

/** Asks as another program on the phone would. With `end`, it closes its own side after the request. */
export async function ask(port, request, send = 'write') {
  const socket = net.connect(port, '127.0.0.1');
  socket[send](`${request} HTTP/1.1\r\nHost: 127.0.0.1:${port}\r\n\r\n`);
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  return { status: Number(head.split(' ')[1]), body: JSON.parse(body) };
}
