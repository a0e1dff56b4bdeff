import type { TcpSocket } from '../ports/tcp';

const MAX_HEAD_LENGTH = 16_384;
const IDLE_MS = 10_000;

const REASONS = {
  200: 'OK',
  400: 'Bad Request',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  431: 'Request Header Fields Too Large',
  500: 'Internal Server Error',
};

export interface Request {
  method: string;
  target: string;
  /** The value of each `Host` header. */
  hosts: string[];
}

export interface Reply {
  status: keyof typeof REASONS;
  body: object;
}

export function refusal(status: Reply['status'], error: string): Reply {
  return { status, body: { error } };
}

/** Answers one request, and closes. A phone has TCP but no HTTP server, and no route takes a body. */
export function serveOnce(socket: TcpSocket, respond: (request: Request) => Reply): void {
  let received: string | undefined = '';
  socket.setEncoding('utf8');
  socket.setTimeout(IDLE_MS, () => socket.destroy());
  socket.on('error', () => socket.destroy());
  socket.on('data', (data) => {
    // On a phone, data can still arrive for a destroyed socket, and writing to it throws.
    if (received === undefined || socket.destroyed) return;
    received += data.toString();
    const [head, body] = received.split(/\r?\n\r?\n/, 2);
    if (body === undefined && head.length <= MAX_HEAD_LENGTH) return;
    received = undefined;
    socket.end(written(replyTo(head, respond), !head.startsWith('HEAD ')));
  });
}

function replyTo(head: string, respond: (request: Request) => Reply): Reply {
  if (head.length > MAX_HEAD_LENGTH)
    return refusal(431, `A request may have ${MAX_HEAD_LENGTH} characters before its body.`);
  const [, method, target] = /^(\S+) (\S+) HTTP\/1\.[01]/.exec(head) ?? [];
  if (!method) return refusal(400, 'This is not an HTTP request.');
  const hosts = [...head.matchAll(/\nhost:(.*)/gi)].map(([, host]) => host.trim());
  try {
    return respond({ method, target, hosts });
  } catch (error) {
    return refusal(500, String(error));
  }
}

function written({ status, body }: Reply, withBody: boolean): string {
  const json = `${JSON.stringify(body)}\n`;
  const head = [
    `HTTP/1.1 ${status} ${REASONS[status]}`,
    'Allow: GET',
    'Cache-Control: no-store',
    'Connection: close',
    `Content-Length: ${new TextEncoder().encode(json).length}`,
    'Content-Type: application/json; charset=utf-8',
    'X-Content-Type-Options: nosniff',
  ];
  return `${head.join('\r\n')}\r\n\r\n${withBody ? json : ''}`;
}
