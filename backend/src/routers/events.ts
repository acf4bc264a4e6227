import websocket, { type WebSocket } from '@fastify/websocket';
import {
  isProblem,
  problem,
  SECOND_MS,
  SOCKET_HEARTBEAT_MS,
  type Problem,
  type SocketPreference,
} from '@road-inspect/domain';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { callerOfAccessToken } from '../application/accounts/callers';
import { encodeMessage, type Listener } from '../application/live/audience';
import { startLiveHub } from '../application/live/live-hub';
import type { Services } from '../application/services';

const GREETING_PATIENCE_MS = 10 * SECOND_MS;
/** A phone this far behind catches up sooner by reconnecting and fetching. */
const MAX_UNSENT_BYTES = 2 * 1024 * 1024;
const POLICY_VIOLATION = 1008;

const greetingSchema = z.object({ accessToken: z.string() });
const preferenceSchema: z.ZodType<SocketPreference> = z.object({ positions: z.boolean() });

function readMessage<Message>(schema: z.ZodType<Message>, text: string): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function send(socket: WebSocket, message: Buffer): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(message, { binary: false });
}

function refuse(socket: WebSocket, reason: Problem): void {
  send(socket, encodeMessage({ type: 'refused', status: reason.status, problem: reason.toBody() }));
  socket.close(POLICY_VIOLATION);
}

function dropWhenSilent(socket: WebSocket): void {
  let answered = true;
  socket.on('pong', () => (answered = true));
  const timer = setInterval(() => {
    if (answered) socket.ping();
    else socket.terminate();
    answered = false;
  }, 2 * SOCKET_HEARTBEAT_MS);
  socket.once('close', () => clearInterval(timer));
}

export async function registerEventSocket(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(websocket, { options: { maxPayload: 4096 } });
  const hub = await startLiveHub(services, (error) => app.log.error(error));
  app.addHook('onClose', () => hub.stop());

  async function admit(socket: WebSocket, greeting: string): Promise<void> {
    const accessToken = readMessage(greetingSchema, greeting)?.accessToken;
    if (!accessToken) throw problem('unauthenticated');
    const caller = await callerOfAccessToken(services, accessToken);
    if (socket.readyState !== socket.OPEN) return;
    const listener: Listener = {
      caller,
      wantsPositions: true,
      send: (message) => send(socket, message),
      refuse: (reason) => refuse(socket, reason),
    };
    socket.once('close', hub.join(listener));
    socket.on('message', (message) => {
      const preference = readMessage(preferenceSchema, String(message));
      if (preference) listener.wantsPositions = preference.positions;
    });
    dropWhenSilent(socket);
    send(socket, encodeMessage({ type: 'ready', serverTime: services.now() }));
  }

  app.get('/events', { websocket: true, schema: { hide: true } }, (socket) => {
    const impatience = setTimeout(() => socket.close(POLICY_VIOLATION), GREETING_PATIENCE_MS);
    socket.once('close', () => clearTimeout(impatience));
    socket.once('message', (greeting) => {
      clearTimeout(impatience);
      admit(socket, String(greeting)).catch((error: unknown) => {
        if (!isProblem(error)) app.log.error(error);
        refuse(socket, isProblem(error) ? error : problem('internal'));
      });
    });
  });
}
