import { connectDatabase } from '@levelmark/server/database/connection';
import type { ServerDependencies } from '@levelmark/server/dependencies';
import { createLogger } from '@levelmark/server/logger';
import { WEB_DIRECTORY } from '@levelmark/server/paths';

import { createFakeSiteSources } from '../fakes/siteSources';
import { findOptionalChromiumPath } from '../prerequisites';

export interface DevDependencyOptions extends Partial<ServerDependencies> {
  databaseUrl: string;
  mediaDirectory: string;
  publicUrl: string;
}

/** Creates the server's dependencies with a fake in place of each outside service. */
export function createDevDependencies({
  databaseUrl,
  logger = createLogger('error'),
  ...overrides
}: DevDependencyOptions): ServerDependencies {
  return {
    database: connectDatabase(databaseUrl, logger),
    logger,
    webDirectory: WEB_DIRECTORY,
    trustedProxies: 'loopback',
    chromiumPath: findOptionalChromiumPath(),
    siteSources: createFakeSiteSources(),
    getNowMs: Date.now,
    ...overrides,
  };
}
