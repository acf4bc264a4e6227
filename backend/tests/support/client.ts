import type { LiveEvent, SocketMessage } from '@road-inspect/domain';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { Client, replyOf } from '../../../scripts/lib/demo-client';

/** Calls a test server over HTTP. A refusal rejects with a `Problem`. */
export function clientOf(url: string, token?: string) {
  const client = new Client(url, token);
  return {
    token,
    call: client.call.bind(client),
    async upload(content: Uint8Array): Promise<string> {
      const body = new FormData();
      body.append('file', new Blob([content]), 'photo.jpg');
      const response = await fetch(`${url}/api/media`, {
        method: 'POST',
        headers: { authorization: `Bearer ${client.token}` },
        body,
      });
      return (await replyOf<{ key: string }>(response)).key;
    },
    /** Opens the event socket and waits for the server's first answer. */
    async listen() {
      const socket = new WebSocket(`${url.replace('http', 'ws')}/api/events`);
      const messages: SocketMessage[] = [];
      const events: LiveEvent[] = [];
      socket.on('open', () => socket.send(JSON.stringify({ accessToken: token })));
      socket.on('error', () => undefined);
      socket.on('message', (data) => {
        const message: SocketMessage = JSON.parse(String(data));
        messages.push(message);
        if (message.type === 'events') events.push(...message.events);
      });
      onTestFinished(() => socket.terminate());
      await expect.poll(() => messages.length, { interval: 5 }).toBeGreaterThan(0);
      return { socket, messages, events };
    },
  };
}

export type TestClient = ReturnType<typeof clientOf>;
