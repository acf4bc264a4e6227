import {
  ENDPOINTS,
  Problem,
  toHttpCall,
  type EndpointName,
  type InputOf,
  type LiveEvent,
  type OutputOf,
  type SocketMessage,
} from '@road-inspect/domain';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';

async function jsonOrProblem(response: Response) {
  const body = await response.json();
  if (!response.ok) throw new Problem(response.status, body);
  return body;
}

/** Calls a test server over HTTP. A refusal rejects with a `Problem`. */
export function clientOf(url: string, token?: string) {
  const authorization: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  return {
    token,
    async call<Name extends EndpointName>(
      name: Name,
      input?: InputOf<Name>,
    ): Promise<OutputOf<Name>> {
      const { path, body } = toHttpCall(ENDPOINTS[name], input as object);
      const response = await fetch(`${url}/api${path}`, {
        method: ENDPOINTS[name].method,
        headers: { ...authorization, ...(body && { 'content-type': 'application/json' }) },
        body: body && JSON.stringify(body),
      });
      return jsonOrProblem(response);
    },
    async upload(content: Uint8Array): Promise<string> {
      const body = new FormData();
      body.append('file', new Blob([content]), 'photo.jpg');
      const response = await fetch(`${url}/api/media`, {
        method: 'POST',
        headers: authorization,
        body,
      });
      return (await jsonOrProblem(response)).key;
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
