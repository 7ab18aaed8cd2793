import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { findFreePort } from '../server/find-free-port.ts';

/** Starts a TCP proxy on loopback. `url` connects through it to the database of `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port: databasePort } = new URL(databaseUrl);
  const sockets = new Set<Socket>();

  function forwardData(source: Socket, target: Socket) {
    sockets.add(source);
    source.on('close', () => sockets.delete(source));
    source.on('error', () => target.destroy());
    source.setNoDelay().pipe(target);
  }

  const server = createServer((clientSocket) => {
    const databaseSocket = connect(Number(databasePort || 5432), hostname);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  const port = await findFreePort();
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    /** Established connections stay open but forward nothing, as in a failover. New ones work. */
    stallConnections() {
      sockets.forEach((socket) => socket.unpipe().pause());
    },
    [Symbol.dispose]() {
      sockets.forEach((socket) => socket.destroy());
      server.close();
    },
  };
}
