import type { SocketGreeting, SocketMessage } from '@road-inspect/domain';
import type { EventSocket, SocketListener } from './api';

export function openEventSocket(
  serverAddress: string,
  accessToken: string,
  listener: SocketListener,
): EventSocket {
  const socket = new WebSocket(`${serverAddress.replace(/^http/, 'ws')}/api/events`);
  const send = (message: object): void => {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  };
  socket.onopen = () => send({ accessToken } satisfies SocketGreeting);
  socket.onmessage = ({ data }: MessageEvent<string>) =>
    listener.onMessage(JSON.parse(data) as SocketMessage);
  socket.onclose = () => listener.onClose();
  // An error is always followed by a close.
  socket.onerror = () => undefined;
  return {
    send,
    close() {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
