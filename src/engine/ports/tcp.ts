/** The part of `node:net` that react-native-tcp-socket has too. */
export interface Tcp {
  createServer(options: { allowHalfOpen: boolean }, onConnection: (socket: TcpSocket) => void): TcpServer;
}

export interface TcpServer {
  readonly listening: boolean;
  listen(address: { host: string; port: number }, onListening: () => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  close(): unknown;
}

export interface TcpSocket {
  readonly destroyed: boolean;
  setEncoding(encoding: 'utf8'): unknown;
  setTimeout(milliseconds: number, onIdle: () => void): unknown;
  on(event: 'data', listener: (data: { toString(): string }) => void): unknown;
  on(event: 'error' | 'close', listener: () => void): unknown;
  end(text: string): unknown;
  destroy(): unknown;
}
