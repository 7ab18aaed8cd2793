import { setTimeout as sleep } from 'node:timers/promises';
import { hasAccess } from '@brf/contract/protocol/access';
import type { ServerEvents } from '@brf/contract/protocol/changes';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';
import { isMemberActor, type Actor, type FindActor } from '../http/actor.ts';
import { startListener } from './listener.ts';
import { getRoomName, type Audience } from './publish.ts';

const POOL_RECOVERY_DELAY_MS = 250;

interface SocketServerOptions {
  databaseUrl: string;
  logger: Logger;
  findActor: FindActor;
}

function listAudiences(actor: Actor): Audience[] {
  const audiences: Audience[] = [{ userId: actor.userId }];
  if (isMemberActor(actor)) {
    audiences.push({ associationId: actor.associationId }, { membershipId: actor.membershipId });
    if (actor.householdId !== null) {
      audiences.push({ householdId: actor.householdId });
    }
    if (hasAccess('open_board_area', actor) || hasAccess('handle_faults', actor)) {
      audiences.push({ staffOfAssociationId: actor.associationId });
    }
  }
  return audiences;
}

/** Relays published changes to this process's authenticated sockets until `app` closes. */
export async function attachSocketServer(
  app: FastifyInstance,
  { databaseUrl, logger, findActor }: SocketServerOptions,
): Promise<void> {
  const io = new Server<object, ServerEvents>(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 1024,
  });

  // Socket.IO otherwise keeps the HTTP request in memory for the life of the socket.
  io.engine.on('connection', (connection: { request: unknown }) => {
    connection.request = null;
  });

  async function authenticateSocket(socket: Socket, next: (error?: Error) => void): Promise<void> {
    try {
      const token: unknown = socket.handshake.auth.token;
      const actor = typeof token === 'string' ? await findActor(token) : null;
      if (actor === null) {
        next(new Error('UNAUTHENTICATED'));
        return;
      }
      await socket.join(listAudiences(actor).map(getRoomName));
      next();
    } catch (error) {
      logger.warn({ err: error }, 'Socket authentication failed');
      next(new Error('INTERNAL_ERROR'));
    }
  }
  io.use((socket, next) => void authenticateSocket(socket, next));

  /** Replaces the disconnect messages that were published while the LISTEN connection was down. */
  async function disconnectOutdatedSockets(): Promise<void> {
    // The pools can still hold connections that the same failure has closed, and a failed lookup disconnects.
    await sleep(POOL_RECOVERY_DELAY_MS);
    for (const socket of io.sockets.sockets.values()) {
      const actor = await findActor(String(socket.handshake.auth.token)).catch(() => null);
      const rooms = actor === null ? [] : listAudiences(actor).map(getRoomName);
      if (socket.rooms.symmetricDifference(new Set([socket.id, ...rooms])).size > 0) {
        socket.disconnect(true);
      }
    }
  }

  const stopListener = await startListener({
    databaseUrl,
    logger,
    onMessage(message) {
      if (message.type === 'change') {
        io.to(message.room).emit('change', message.change);
      } else {
        io.in(message.room).disconnectSockets(true);
      }
    },
    onReconnect() {
      io.emit('resync');
      void disconnectOutdatedSockets();
    },
  });
  app.addHook('preClose', async () => {
    await stopListener();
    // Closes the sockets only. Fastify closes the HTTP server after the pending requests.
    io.engine.close();
  });
}
