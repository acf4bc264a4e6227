import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { LIMITS, SERVER_TIME_HEADER } from '@road-inspect/domain';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { version } from '../../../package.json';
import { BACKGROUND_JOBS } from '../application/background-jobs';
import type { Services } from '../application/services';
import { registerEventSocket } from '../routers/events';
import { registerMediaRoutes } from '../routers/media';
import { registerOsmAndRoute } from '../routers/osmand';
import { registerMeshUpload } from '../routers/scans';
import { API_KEY_HEADER } from './authorize';
import { registerEndpointRoutes } from './endpoint-routes';
import { replyWithProblem } from './error-replies';
import { registerJsonParser } from './json-bodies';
import { logOptions } from './log';
import { registerWebApp } from './web-app';

export interface ServerOptions {
  /** The browser build. Without it, only the API is served. */
  webFolder?: string | undefined;
  logLevel?: string;
  /** The addresses of reverse proxies whose `X-Forwarded-For` is trusted. */
  trustProxy?: string[];
}

/** On an overview's roads, the usual level takes over twice as long to save under a tenth of the bytes. */
const GZIP = { level: 4, chunkSize: 64 * 1024 };

async function registerSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    // Tokens travel in headers and URLs are signed, so a page on another origin gains nothing by embedding.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        // Camera streams, and a server chosen on the sign-in screen, are on other hosts.
        connectSrc: ['*', 'blob:', 'data:'],
        imgSrc: ['*', 'blob:', 'data:'],
        mediaSrc: ['*', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        frameSrc: ["'self'", 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
}

async function registerApi(api: FastifyInstance, services: Services): Promise<void> {
  await api.register(cors, {
    methods: ['GET', 'POST', 'PATCH'],
    exposedHeaders: [SERVER_TIME_HEADER, 'etag'],
    maxAge: 7200,
  });
  api.addHook('onSend', async (_request, reply) => {
    if (reply.hasHeader('cache-control')) return;
    reply.header('cache-control', 'no-store').header(SERVER_TIME_HEADER, services.now());
  });
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
  registerEndpointRoutes(api, services);
  await api.register((scope) => registerMediaRoutes(scope, services));
  await api.register((scope) => registerMeshUpload(scope, services));
  await api.register((scope) => registerOsmAndRoute(scope, services));
  await api.register((scope) => registerEventSocket(scope, services));
}

/** The server, not yet listening. Closing it leaves `services` open. */
export async function buildServer(
  services: Services,
  options: ServerOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: options.trustProxy ?? false,
    frameworkErrors: replyWithProblem,
    logger: logOptions(options.logLevel ?? 'info'),
  });
  app.setValidatorCompiler(validatorCompiler);
  // The provider's own serializer encodes, which goes over each reply twice.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );
  app.setErrorHandler(replyWithProblem);
  app.addHook('onError', async (_request, _reply, error) => services.disk.notice(error));
  registerJsonParser(app);

  await registerSecurityHeaders(app);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: GZIP,
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Road Inspect API', version },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer' },
          apiKey: { type: 'apiKey', in: 'header', name: API_KEY_HEADER },
        },
      },
    },
  });
  registerWebApp(app, options.webFolder);
  await app.register((api) => registerApi(api, services), { prefix: '/api' });

  const stops = BACKGROUND_JOBS.map((start) => start(services, (error) => app.log.error(error)));
  app.addHook('onClose', () => Promise.all(stops.map((stop) => stop())));
  return app;
}
