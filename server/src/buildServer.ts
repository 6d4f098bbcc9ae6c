import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';

import { registerAccessControl } from './auth/access';
import { registerPasswordRoutes } from './auth/passwordRoutes';
import { registerSessionRoutes } from './auth/sessionRoutes';
import { registerEquipmentRoutes } from './company/equipmentRoutes';
import { registerLogoRoutes } from './company/logoRoutes';
import { registerMemberRoutes } from './company/memberRoutes';
import { registerCompanyRoutes } from './company/routes';
import { registerSymbolRoutes } from './company/symbolRoutes';
import type { ServerDependencies } from './dependencies';
import { registerExportRoutes } from './export/routes';
import { type App, createApp } from './http/app';
import { registerHealthRoutes } from './http/healthRoutes';
import { registerOpenApi } from './http/openApi';
import { trackRunningRequests } from './http/runningRequests';
import { registerSecurityHeaders } from './http/securityHeaders';
import { registerWebSite } from './http/webSite';
import { registerMediaRoutes } from './media/routes';
import { registerProjectRoutes } from './projects/routes';
import { registerPrintRoutes } from './reports/printRoutes';
import { registerShareRoutes } from './reports/routes';
import { registerSiteConditionsRoutes } from './site-conditions/routes';
import { registerSyncRoutes } from './sync/routes';
import { registerUnderlayRoutes } from './underlays/routes';

const ROUTE_GROUPS = [
  registerHealthRoutes,
  registerSessionRoutes,
  registerPasswordRoutes,
  registerSyncRoutes,
  registerMediaRoutes,
  registerUnderlayRoutes,
  registerSiteConditionsRoutes,
  registerShareRoutes,
  registerPrintRoutes,
  registerProjectRoutes,
  registerCompanyRoutes,
  registerLogoRoutes,
  registerMemberRoutes,
  registerSymbolRoutes,
  registerEquipmentRoutes,
  registerExportRoutes,
];

export async function buildServer(dependencies: ServerDependencies): Promise<App> {
  const app = createApp(dependencies);
  await registerSecurityHeaders(app);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(cookie);
  await app.register(multipart);
  await registerOpenApi(app, dependencies);
  await registerWebSite(app, dependencies);

  // The access hook applies to this scope only, so the site's files need no session.
  await app.register((api: App, _options, done) => {
    const drainRequests = trackRunningRequests(api);
    registerAccessControl(api, dependencies);
    for (const registerRoutes of ROUTE_GROUPS) registerRoutes(api, dependencies);
    // Close hooks run in reverse order, so requests finish before a route's workers stop.
    api.addHook('onClose', drainRequests);
    done();
  });
  return app;
}
