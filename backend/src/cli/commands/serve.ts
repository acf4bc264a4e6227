import { Option, type Command } from 'commander';
import { DEFAULT_PING_RETENTION_DAYS } from '../../application/fleet/prune-pings';
import { claimDatabase } from '../../application/purpose';
import { openServices } from '../../application/services';
import { wholeNumber } from '../arguments';
import { databaseUrl, dataCommand, type DataOptions } from '../data-command';

interface ServeOptions extends DataOptions {
  port: number;
  host: string;
  trustProxy?: string;
  logLevel: string;
  keepPingsDays: number;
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
        'reverse proxies whose X-Forwarded-For is believed, such as 127.0.0.1 or 10.0.0.0/8',
      ).env('TRUST_PROXY'),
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
