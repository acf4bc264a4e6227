import { Option, type Command } from 'commander';
import { z } from 'zod';
import { DEFAULT_PING_RETENTION_DAYS } from '../../application/fleet/prune-pings';
import { claimDatabase } from '../../application/purpose';
import { openServices } from '../../application/services';
import { parsedBy, wholeNumber } from '../arguments';
import { databaseUrl, dataCommand, type DataOptions } from '../data-command';

interface ServeOptions extends DataOptions {
  port: number;
  host: string;
  trustProxy: string[];
  logLevel: string;
  keepPingsDays: number;
}

const DEFAULT_PROXIES = ['loopback'];

/** The HTTP library would read a hop count such as 1 as the address 0.0.0.1, and so trust no one. */
const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const parseProxyList = parsedBy(
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(proxySchema)),
  'Give addresses or ranges with commas between, such as 127.0.0.1,10.0.0.0/8, or none.',
);

function parseProxies(text: string): string[] {
  if (text === '') return DEFAULT_PROXIES;
  return text === 'none' ? [] : parseProxyList(text);
}

async function serve({ data, keepPingsDays, ...listening }: ServeOptions): Promise<void> {
  const services = await openServices({
    dataFolder: data,
    databaseUrl: databaseUrl(),
    pingRetentionDays: keepPingsDays,
  });
  await claimDatabase(services.database, 'real').catch(async (error: unknown) => {
    await services.database.close();
    throw error;
  });
  const { runServer } = await import('../run-server');
  const server = await runServer(services, listening);
  if (!(await services.database.read.selectFrom('users').select('id').limit(1).executeTakeFirst()))
    server.log.warn(
      'No one can sign in yet. Run "road-inspect org add" and "road-inspect user add".',
    );
}

export function addServeCommand(program: Command): void {
  dataCommand(program, 'serve', 'run the server: the API and the web app')
    .addOption(
      new Option('--port <n>', 'the port; 0 takes a free one')
        .env('PORT')
        .argParser(wholeNumber(0, 65_535))
        .default(8080),
    )
    .addOption(
      new Option('--host <address>', 'where to listen; 0.0.0.0 for every network').default(
        '127.0.0.1',
      ),
    )
    .addOption(
      new Option(
        '--trust-proxy <addresses>',
        'reverse proxies whose X-Forwarded-For is believed, such as 10.0.0.0/8, or none',
      )
        .env('TRUST_PROXY')
        .argParser(parseProxies)
        .default(DEFAULT_PROXIES, 'loopback'),
    )
    .addOption(
      new Option('--log-level <level>', 'what the JSON log on standard output holds')
        .env('LOG_LEVEL')
        .choices(['debug', 'info', 'warn', 'error', 'silent'])
        .default('info'),
    )
    .addOption(
      new Option('--keep-pings-days <n>', "how long vehicles' pings are kept")
        .env('KEEP_PINGS_DAYS')
        .argParser(wholeNumber(1, 3650))
        .default(DEFAULT_PING_RETENTION_DAYS),
    )
    .action(serve);
}
