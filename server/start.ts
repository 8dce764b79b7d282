import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createRateLimits } from './auth/rateLimits';
import { createTokens } from './auth/tokens';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { createApp } from './http/app';
import { startJobs } from './jobs/runner';
import { openMediaStore } from './media/store';
import { routes } from './routes';
import type { Dependencies, Service } from './service';
import { blame } from './settings';
import { listenForChanges } from './sync/live';

const IDLE_SOCKET_MS = 75_000;
const SHUTDOWN_GRACE_MS = 8000;

export interface RunningServer {
  port: number;
  service: Service;
  /** Finishes the requests and jobs under way, then lets go of everything. */
  stop: () => Promise<void>;
}

export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { settings, log } = dependencies;
  const media = await openMediaStore(settings.MEDIA_DIR).catch(blame('MEDIA_DIR'));
  const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS, log);
  await migrate(db, log).catch(blame('DATABASE_URL'));
  const live = await listenForChanges(settings.DATABASE_URL, log);
  const service = {
    ...dependencies,
    db,
    media,
    live,
    tokens: createTokens(settings),
    rateLimits: createRateLimits(db),
  };
  const stopJobs = await startJobs(service);

  // An upload on a weak signal may take any time at all, so only silence ends a request.
  const server = createServer(
    { requestTimeout: 0, headersTimeout: IDLE_SOCKET_MS, keepAliveTimeout: IDLE_SOCKET_MS },
    createApp(service, routes),
  );
  server.setTimeout(IDLE_SOCKET_MS);
  await once(server.listen(settings.PORT, settings.HOST), 'listening').catch(blame('HOST or PORT'));

  async function stop(): Promise<void> {
    const closed = once(server.close(), 'close');
    const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
    const closeAll = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await Promise.all([live.stop(), stopJobs(), closed]);
    clearInterval(closeIdle);
    clearTimeout(closeAll);
    await db.pool.end();
  }

  return { port: (server.address() as AddressInfo).port, service, stop };
}
