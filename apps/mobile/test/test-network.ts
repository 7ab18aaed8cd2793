import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { testServerUrls } from '../../server/test/clients/control-client.ts';

/** A TCP proxy on loopback between one phone and the test server. Going offline cuts HTTP and the socket. */
export async function createTestNetwork() {
  const sockets = new Set<Socket>();
  let isOnline = true;
  const proxy = createServer((socket) => {
    if (!isOnline) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(
      socket,
      connect(Number(new URL(testServerUrls.serverUrl).port), '127.0.0.1'),
      socket,
      () => sockets.delete(socket),
    );
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    serverUrl: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    goOffline() {
      isOnline = false;
      sockets.forEach((socket) => socket.destroy());
    },
    goOnline() {
      isOnline = true;
    },
  };
}
