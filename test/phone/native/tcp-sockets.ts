import net from 'node:net';
import { DeviceEventEmitter } from 'react-native';

const handles = new Map();
/** Both systems number accepted connections apart from the ids that JavaScript gives out. */
let nextId = 5000;

const emit = (event, id, fields = {}) => DeviceEventEmitter.emit(event, { id, ...fields });

function accept(serverId, socket) {
  const id = nextId++;
  handles.set(id, socket);
  const { localAddress, localPort, remoteAddress, remotePort, remoteFamily } = socket;
  emit('connection', serverId, {
    info: { id, connection: { localAddress, localPort, remoteAddress, remotePort, remoteFamily } },
  });
  socket.on('data', (data) => emit('data', id, { data: data.toString('base64') }));
  socket.on('error', ({ message }) => emit('error', id, { error: message }));
  socket.on('close', () => emit('close', id));
}

/** The native side of react-native-tcp-socket, over real sockets. */
export const TcpSockets = {
  addListener() {},
  removeListeners() {},
  listen(id, { host, port }) {
    const server = net.createServer((socket) => accept(id, socket));
    handles.set(id, server);
    server.on('error', ({ message }) => emit('error', id, { error: message }));
    server.listen(port, host, () =>
      emit('listening', id, { connection: { localAddress: host, localPort: port, localFamily: 'IPv4' } }),
    );
  },
  write: (id, base64, msgId) =>
    void handles
      .get(id)
      .write(base64, 'base64', (error) => emit('written', id, { msgId, err: error?.message })),
  end: (id) => void handles.get(id).end(),
  destroy: (id) => void handles.get(id).destroy(),
  close: (id) => void handles.get(id).close(),
};
