import { ENDPOINT_HOST, type EndpointState } from '../../model/endpoint';
import type { Settings } from '../../model/settings';
import type { Inventory } from '../inventory/inventory';
import type { Tcp, TcpServer, TcpSocket } from '../ports/tcp';
import { Turns } from '../turns';
import { serveOnce } from './http';
import { respond } from './routes';

/** The read-only listener for other programs on this device. */
export class Endpoint {
  state: EndpointState = 'off';
  private listener?: { server: TcpServer; port: number };
  private readonly sockets = new Set<TcpSocket>();
  private readonly turns = new Turns();

  constructor(
    private readonly tcp: Tcp,
    private readonly current: () => Inventory | undefined,
  ) {}

  /** Starts, moves or stops the listener. */
  follow({ endpointEnabled, endpointPort }: Settings): Promise<void> {
    return this.turns.take(async () => {
      if (endpointEnabled && this.state === 'listening' && this.listener?.port === endpointPort) return;
      this.stop();
      if (endpointEnabled) this.state = await this.listen(endpointPort);
    });
  }

  close(): Promise<void> {
    return this.turns.take(() => Promise.resolve(this.stop()));
  }

  private listen(port: number): Promise<EndpointState> {
    // Otherwise Android closes in the middle of a reply to a client that has ended its own side.
    const server = this.tcp.createServer({ allowHalfOpen: true }, (socket) => {
      this.sockets.add(socket);
      socket.on('close', () => this.sockets.delete(socket));
      serveOnce(socket, (request) => respond(request, this.current()));
    });
    return new Promise((resolve) => {
      server.on('error', ({ message }) => {
        if (server === this.listener?.server && !server.listening) this.state = 'failed';
        // The phone's library passes on only the system's message.
        resolve(/already in use/i.test(message) ? 'port_taken' : 'failed');
      });
      server.listen({ host: ENDPOINT_HOST, port }, () => {
        this.listener = { server, port };
        resolve('listening');
      });
    });
  }

  private stop(): void {
    // The phone's library closes a server that fails, and on Android a second close ends the app.
    if (this.listener?.server.listening) this.listener.server.close();
    for (const socket of this.sockets) socket.destroy();
    this.listener = undefined;
    this.state = 'off';
  }
}
