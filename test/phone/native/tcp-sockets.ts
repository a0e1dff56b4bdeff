import net from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';
import { phone } from './phone';

const PORT_TAKEN = {
  ios: 'Address already in use',
  android: 'bind failed: EADDRINUSE (Address already in use)',
};

/** Both systems count accepted connections down from -1. JavaScript gives out the other ids. */
let lastId = 0;

const isIos = () => phone.system === 'ios';
const emit = (event, id, fields = {}) => DeviceEventEmitter.emit(event, { id, ...fields });

function accept(serverId, socket) {
  const id = --lastId;
  phone.connections.set(id, socket);
  const { localAddress, localPort, remoteAddress, remotePort, remoteFamily } = socket;
  emit('connection', serverId, {
    info: { id, connection: { localAddress, localPort, remoteAddress, remotePort, remoteFamily } },
  });
  socket.on('data', (data) => emit('data', id, { data: data.toString('base64') }));
  // iOS keeps no connection half open.
  socket.on('end', () => (isIos() ? socket.destroy() : emit('end', id)));
  socket.on('error', ({ message }) => emit('error', id, { error: message }));
  socket.on('close', (hadError) => phone.connections.delete(id) && emit('close', id, { hadError }));
}

/** For an unknown id, iOS sends an error event. Android throws `androidError`, which nothing catches. */
function lookUp(handles, id, androidError) {
  if (handles.has(id)) return handles.get(id);
  if (isIos()) emit('error', id, { error: `no client found with id ${id}` });
  else if (androidError) throw new Error(`${androidError} with id ${id}`);
  return undefined;
}

/** The native side of react-native-tcp-socket, over real sockets. */
export const TcpSockets = {
  addListener() {},
  removeListeners() {},
  listen(id, { host, port }) {
    const server = net.createServer({ allowHalfOpen: true }, (socket) => accept(id, socket));
    server.on('error', ({ code, message }) =>
      emit('error', id, { error: code === 'EADDRINUSE' ? PORT_TAKEN[phone.system] : message }),
    );
    server.listen(port, host, () => {
      phone.servers.set(id, server);
      emit('listening', id, { connection: { localAddress: host, localPort: port, localFamily: 'IPv4' } });
    });
  },
  write(id, base64, msgId) {
    const socket = lookUp(phone.connections, id, 'No socket');
    const send = () =>
      socket?.write(base64, 'base64', (error) => emit('written', id, { msgId, err: error?.message }));
    if (isIos()) send();
    // Android writes on a thread of its own, which `end` does not wait for.
    else void setTimeout(1).then(send);
  },
  end: (id) => void lookUp(phone.connections, id)?.[isIos() ? 'destroySoon' : 'destroy'](),
  destroy: (id) => void lookUp(phone.connections, id)?.destroy(),
  close(id) {
    lookUp(phone.servers, id, 'No server socket')?.close();
    phone.servers.delete(id);
  },
};
