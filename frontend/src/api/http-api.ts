import {
  ENDPOINTS,
  Problem,
  problemBodySchema,
  SECOND_MS,
  SERVER_TIME_HEADER,
  toHttpCall,
  type Endpoint,
} from '@road-inspect/domain';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { etags } from '@/src/application/cache/etags';
import { Unreachable } from '@/src/application/unreachable';
import type { ApiCalls, ApiLink, CallOptions, ConnectApi } from './api';
import { openEventSocket } from './event-socket';
import { photoFormPart } from './photo-form-part';

const CALL_TIMEOUT_MS = 20 * SECOND_MS;
const HEALTH_TIMEOUT_MS = 8 * SECOND_MS;
const NOT_MODIFIED = 304;
const SLOWEST_UPLOAD_BYTES_PER_MS = 5;

declare module 'axios' {
  interface AxiosRequestConfig {
    isPublic?: boolean;
    usedToken?: string;
    isRetry?: boolean;
  }
}

/** Only our server stamps its replies with its time, so anything else is a portal or a proxy. */
function serverTimeOf({ headers, data, status }: AxiosResponse<unknown>): number | null {
  const time = Number(headers[SERVER_TIME_HEADER]);
  return time > 0 && (typeof data === 'object' || status === NOT_MODIFIED) ? time : null;
}

function createClient(serverAddress: string, link: ApiLink): AxiosInstance {
  const client = axios.create({
    baseURL: `${serverAddress}/api`,
    timeout: CALL_TIMEOUT_MS,
    validateStatus: null,
    // We use no cookies, and in a browser every request would first wait for a look at them.
    withXSRFToken: false,
  });

  // Synchronous, so that a request has left before the render that follows it.
  client.interceptors.request.use(
    (request) => {
      if (request.isPublic) return request;
      request.usedToken = link.accessToken();
      request.headers.setAuthorization(`Bearer ${request.usedToken}`);
      return request;
    },
    null,
    { synchronous: true },
  );

  function unreachable(): Unreachable {
    link.onNoReply();
    return new Unreachable();
  }

  client.interceptors.response.use(
    async (response: AxiosResponse<unknown>) => {
      const { status, data, config } = response;
      const serverTime = serverTimeOf(response);
      // A proxy's own size limit is the one refusal that would never pass by waiting.
      if (serverTime === null && status === 413)
        throw new Problem(status, { code: 'too_large', message: response.statusText });
      if (serverTime === null) throw unreachable();
      if (status < 500) link.onReply(serverTime);
      if (status < 400) return response;

      if (status === 401 && config.usedToken !== undefined && !config.isRetry) {
        await link.renewToken(config.usedToken);
        return client.request({ ...config, isRetry: true });
      }
      const refusal = new Problem(
        status,
        problemBodySchema.catch({ code: 'internal', message: '' }).parse(data),
      );
      if (status >= 500) throw link.onServerError(refusal);
      link.onRefusal(refusal);
      throw refusal;
    },
    (error: unknown) => {
      throw axios.isAxiosError(error) && !axios.isCancel(error) ? unreachable() : error;
    },
  );
  return client;
}

export const connectHttpApi: ConnectApi = (serverAddress, link) => {
  const client = createClient(serverAddress, link);

  const callOf =
    (endpoint: Endpoint) =>
    async (input?: object, { signal, held }: CallOptions = {}): Promise<unknown> => {
      const { path, body } = toHttpCall(endpoint, input);
      const reply = client.request<object>({
        method: endpoint.method,
        url: path,
        data: body,
        headers: { 'If-None-Match': held && etags.get(held) },
        signal,
        isPublic: endpoint.access === 'public',
        ...(endpoint === ENDPOINTS.health && { timeout: HEALTH_TIMEOUT_MS }),
      });
      link.onCall(reply);
      const { status, headers, data } = await reply;
      if (status === NOT_MODIFIED) return held;
      if (typeof headers.etag === 'string') etags.set(data, headers.etag);
      return data;
    };
  const calls = Object.entries<Endpoint>(ENDPOINTS).map(([name, endpoint]) => [
    name,
    callOf(endpoint),
  ]);

  return {
    ...(Object.fromEntries(calls) as ApiCalls),
    async uploadPhoto({ uri, sizeBytes }, { signal, onProgress } = {}) {
      const form = new FormData();
      form.append('file', await photoFormPart(uri));
      const { data } = await client.post<{ key: string }>('/media', form, {
        signal,
        // Without it, axios on a phone labels the body as URL-encoded, which Android refuses to send.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: CALL_TIMEOUT_MS + Math.round(sizeBytes / SLOWEST_UPLOAD_BYTES_PER_MS),
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      return data.key;
    },
    openEvents: (accessToken, listener) => openEventSocket(serverAddress, accessToken, listener),
    mediaUrl: (signedPath) =>
      signedPath.startsWith('/') ? serverAddress + signedPath : signedPath,
  };
};
