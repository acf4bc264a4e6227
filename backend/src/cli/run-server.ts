import { existsSync, realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { SECOND_MS } from '@road-inspect/domain';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../application/services';
import { buildServer, type ServerOptions } from '../http/server';

const IDLE_SWEEP_MS = 100;
const REQUEST_GRACE_MS = 6 * SECOND_MS;
/** Docker kills after 10 s. Whatever is cut short rolls back, and its sender tries again. */
const EXIT_DEADLINE_MS = 8 * SECOND_MS;

export interface ListenOptions extends ServerOptions {
  port: number;
  host: string;
}

/** The browser build lies beside the bundled command. */
export function bundledWebFolder(): string | undefined {
  const folder = join(dirname(realpathSync(process.argv[1] ?? '.')), 'web');
  return existsSync(folder) ? folder : undefined;
}

/** Listens until SIGINT or SIGTERM, then runs `beforeClose`, finishes open requests and closes the database. */
export async function runServer(
  services: Services,
  { port, host, ...options }: ListenOptions,
  beforeClose?: () => Promise<void>,
): Promise<FastifyInstance> {
  const server = await buildServer(services, { webFolder: bundledWebFolder(), ...options });
  let closing: Promise<void> | undefined;
  const close = async (): Promise<void> => {
    await beforeClose?.();
    await server.close();
    await services.database.close();
  };
  try {
    await server.listen({ port, host });
  } catch (error) {
    await close();
    throw error;
  }
  const closeInTime = (): Promise<void> => {
    // A kept-alive connection turns idle only once its request has been answered.
    setInterval(() => server.server.closeIdleConnections(), IDLE_SWEEP_MS).unref();
    setTimeout(() => server.server.closeAllConnections(), REQUEST_GRACE_MS).unref();
    setTimeout(() => process.exit(), EXIT_DEADLINE_MS).unref();
    return close();
  };
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (closing ??= closeInTime()));
  return server;
}
