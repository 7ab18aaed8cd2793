import type { Change } from '@brf/contract/protocol/changes';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { testServerUrls } from './control-client.ts';

/** Opens a socket until the test ends, and collects the changes that it receives. */
export async function connectTestSocket({ token }: { token: string }) {
  const socket = io(testServerUrls.serverUrl, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const changes: Change[] = [];
  socket.on('change', (change: Change) => changes.push(change));
  await new Promise<void>((resolve, reject) => {
    socket.on('connect', resolve).on('connect_error', reject);
  });
  return { socket, changes };
}
