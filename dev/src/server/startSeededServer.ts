import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import cors from '@fastify/cors';
import { buildServer } from '@levelmark/server/buildServer';
import { migrateDatabase } from '@levelmark/server/database/migrate';
import type { ServerDependencies } from '@levelmark/server/dependencies';
import type { App } from '@levelmark/server/http/app';

import { seedDatabase } from '../seed/seedDatabase';
import { createDevDependencies, type DevDependencyOptions } from './createDevDependencies';
import { registerPrintRoute } from './printRoute';

interface SeededServerOptions extends Omit<DevDependencyOptions, 'publicUrl'> {
  host: string;
  port: number;
  /** Defaults to the loopback address of the port. */
  publicUrl?: string;
  hasProjects: boolean;
}

export interface SeededServer {
  url: string;
  server: App;
  dependencies: ServerDependencies;
  close: () => Promise<void>;
}

function getPort(httpServer: Server): number {
  const address = httpServer.address();
  if (address === null || typeof address === 'string') throw new Error('Expected a TCP address');
  return address.port;
}

async function buildSeededServer(
  dependencies: ServerDependencies,
  hasProjects: boolean,
): Promise<App> {
  await migrateDatabase(dependencies.database);
  await seedDatabase(dependencies, { hasProjects });
  const server = await buildServer(dependencies);
  // The browser preview has another origin. It sends a bearer token, never the cookie.
  await server.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 600 });
  registerPrintRoute(server);
  await server.ready();
  return server;
}

export async function startSeededServer(options: SeededServerOptions): Promise<SeededServer> {
  const { host, port, publicUrl, hasProjects, ...dependencyOptions } = options;
  // The socket is bound first, because with port 0 `publicUrl` depends on it.
  const httpServer = createServer({ keepAliveTimeout: 0 }).listen(port, host);
  await once(httpServer, 'listening');
  const url = publicUrl ?? `http://127.0.0.1:${getPort(httpServer)}`;

  const dependencies = createDevDependencies({ ...dependencyOptions, publicUrl: url });
  const pendingServer = buildSeededServer(dependencies, hasProjects);
  httpServer.on('request', (request, response) => {
    // The access hook answers 401 and 403 before the CORS hook runs.
    response.setHeader('access-control-allow-origin', '*');
    void pendingServer.then((readyServer) => readyServer.routing(request, response));
  });
  const server = await pendingServer;

  return {
    url,
    server,
    dependencies,
    close: async () => {
      httpServer.close().closeAllConnections();
      await server.close();
      await dependencies.database.$client.end();
    },
  };
}
