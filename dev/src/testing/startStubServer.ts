import { fastify, type RouteHandlerMethod } from 'fastify';

export interface StubServer {
  url: string;
  close: () => Promise<void>;
}

/** Starts an HTTP server on a free loopback port, which answers every request with `handler`. */
export async function startStubServer(handler: RouteHandlerMethod): Promise<StubServer> {
  const server = fastify({ forceCloseConnections: true });
  server.all('/', handler);
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
