import type { Database } from './database/connection';
import type { Logger } from './logger';
import type { Mailer } from './mail/mailer';
import type { SiteSources } from './site-conditions/sources';

/** Everything that an entry point passes to `buildServer`. */
export interface ServerDependencies {
  database: Database;
  logger: Logger;
  /** The origin at which browsers reach the server. */
  publicUrl: string;
  /** An absolute path. */
  mediaDirectory: string;
  /** The absolute path of the built web site. */
  webDirectory: string;
  /** Comma-separated addresses whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string;
  siteSources: SiteSources;
  mailer?: Mailer;
  chromiumPath?: string;
  getNowMs: () => number;
}
