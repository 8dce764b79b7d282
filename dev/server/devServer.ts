import { randomBytes } from 'node:crypto';
import pino from 'pino';
import type { Dependencies } from '@/server/service';
import { readSettings, settingsSchema } from '@/server/settings';
import { startServer, type RunningServer } from '@/server/start';
import { localGateways, type Sent } from './localGateways';

export interface DevServer extends RunningServer {
  url: string;
  sent: Sent;
  /** Moves the time that the server stamps its writes with. */
  clock: { offsetMs: number };
}

/** The real server with local mail, SMS and push. `environment` must give DATABASE_URL and MEDIA_DIR. */
export async function startDevServer(
  environment: NodeJS.Dict<string>,
  overrides: Partial<Dependencies> = {},
): Promise<DevServer> {
  const settings = readSettings(settingsSchema, {
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'saoek@example.com',
    COMPANY_NAME: 'บริษัท เรือนมงคลรับสร้างบ้าน จำกัด',
    LOG_LEVEL: 'error',
    PORT: '0',
    ...environment,
  });
  const { sent, gateways } = localGateways();
  const clock = { offsetMs: 0 };
  const now = (): Date => new Date(Date.now() + clock.offsetMs);
  const server = await startServer({
    settings,
    now,
    log: pino({ level: settings.LOG_LEVEL }),
    ...gateways,
    ...overrides,
  });
  return { ...server, sent, clock, url: `http://127.0.0.1:${server.port}` };
}
