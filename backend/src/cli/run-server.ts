import { existsSync, realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../application/services';
import { buildServer, type ServerOptions } from '../http/server';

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
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (closing ??= close()));
  return server;
}
