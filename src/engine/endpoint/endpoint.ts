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
      if (endpointEnabled && this.listener?.port === endpointPort) return;
      this.stop();
      if (endpointEnabled) this.state = await this.listen(endpointPort);
    });
  }

  close(): Promise<void> {
    return this.turns.take(() => Promise.resolve(this.stop()));
  }

  private listen(port: number): Promise<EndpointState> {
    const server = this.tcp.createServer((socket) => {
      this.sockets.add(socket);
      socket.on('close', () => this.sockets.delete(socket));
      serveOnce(socket, (request) => respond(request, this.current()));
    });
    return new Promise((resolve) => {
      // The phone's library passes on only the system's message.
      server.on('error', ({ message }) => resolve(/already in use/i.test(message) ? 'port_taken' : 'failed'));
      server.listen({ host: ENDPOINT_HOST, port }, () => {
        this.listener = { server, port };
        resolve('listening');
      });
    });
  }

  private stop(): void {
    this.listener?.server.close();
    for (const socket of this.sockets) socket.destroy();
    this.listener = undefined;
    this.state = 'off';
  }
}
