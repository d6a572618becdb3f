import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards a loopback port to `databaseUrl`, to simulate outages. */
export async function startDatabaseProxy(databaseUrl) {
  const {hostname, port} = new URL(databaseUrl);
  const sockets = new Set();
  let isAvailable = true;

  const server = net.createServer(socket => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = net.connect(port || DEFAULT_POSTGRES_PORT, hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;

  return {
    url: proxyUrl.href,
    startOutage() {
      isAvailable = false;
      sockets.forEach(socket => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
    stop: () => once(server.close(), 'close'),
  };
}
