import type { Logger } from 'pino';
import type { UserLocale } from './i18n/format';
import type { Clock } from './infrastructure/clock';
import type { Database } from './infrastructure/database';
import type { Mailer } from './infrastructure/mailer';
import type { PhotoStore } from './infrastructure/photoStore';
import type { PushSender } from './infrastructure/pushSender';
import type { Router } from './modules/routing/router';

export interface AppConfig {
  databaseUrl: string;
  /** The server's address as a browser reaches it, without a trailing slash. Share links start with it. */
  publicUrl: string;
  /** The key of the sign-in code hashes. */
  authSecret: string;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
}

/** What an entry point passes to createApp and to the worker. */
export interface AppContext {
  config: AppConfig;
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  photoStore: PhotoStore;
  router: Router;
}

export interface Caller extends UserLocale {
  userId: string;
  sessionId: string;
  hasProfile: boolean;
  isChef: boolean;
  isModerator: boolean;
}

/** The context of a request that has a session. */
export type RequestContext = AppContext & Caller;
