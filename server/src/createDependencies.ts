import { connectDatabase } from './database/connection';
import type { ServerDependencies } from './dependencies';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { WEB_DIRECTORY } from './paths';
import type { Settings } from './settings';
import { PUBLIC_SITE_SOURCES } from './site-conditions/publicSources';

/** Creates the production dependencies. */
export function createDependencies(settings: Settings): ServerDependencies {
  const logger = createLogger(settings.LOG_LEVEL);
  const sender =
    settings.MAIL_FROM ?? `Levelmark <no-reply@${new URL(settings.PUBLIC_URL).hostname}>`;
  return {
    database: connectDatabase(settings.DATABASE_URL, logger),
    logger,
    publicUrl: settings.PUBLIC_URL,
    mediaDirectory: settings.MEDIA_DIRECTORY,
    webDirectory: WEB_DIRECTORY,
    trustedProxies: settings.TRUSTED_PROXIES,
    mailer: settings.SMTP_URL ? createSmtpMailer(settings.SMTP_URL, sender) : undefined,
    chromiumPath: settings.CHROMIUM_PATH,
    siteSources: PUBLIC_SITE_SOURCES,
    getNowMs: Date.now,
  };
}
