import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { RateLimits } from './auth/rateLimits';
import type { Tokens } from './auth/tokens';
import type { Database } from './db/database';
import type { MediaStore } from './media/store';
import type { Mailer, PushSender, SmsGateway } from './messaging/gateways';
import type { Settings } from './settings';
import type { Live } from './sync/live';

/** What an entry point hands in. */
export interface Dependencies {
  settings: Settings;
  log: Logger;
  now: () => Date;
  mailer: Mailer;
  sms?: SmsGateway;
  push?: PushSender;
  /** Runs ahead of every route, such as for a gateway's own endpoints. */
  middleware?: RequestHandler;
}

/** What routes and jobs work with. */
export interface Service extends Dependencies {
  db: Database;
  media: MediaStore;
  tokens: Tokens;
  rateLimits: RateLimits;
  live: Live;
}
