import { ACCESS_REMOVED_MESSAGE, ApiError } from '@levelmark/core';
import type { FastifyRequest } from 'fastify';

import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/app';
import { readSessionToken } from './sessionCookie';
import { resumeSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A route that omits it is open to admins only. */
    access?: 'public' | 'member' | 'admin';
  }
}

/** Enforces each route's `config.access` before its body is read. */
export function registerAccessControl(app: App, dependencies: ServerDependencies): void {
  const { database, publicUrl, getNowMs } = dependencies;
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const { access = 'admin' } = request.routeOptions.config;
    if (access === 'public') return;

    const token = readSessionToken(request, publicUrl);
    const session = token ? await resumeSession(database, token, getNowMs()) : undefined;
    if (!session) throw new ApiError('unauthenticated', 'Sign in to continue.');
    if (!session.member.active) throw new ApiError('member_inactive', ACCESS_REMOVED_MESSAGE);
    if (access === 'admin' && session.member.role !== 'admin') {
      throw new ApiError('forbidden', 'Only an admin can do this.');
    }
    request.setDecorator<Session>('session', session);
  });
}

export function getSession(request: FastifyRequest): Session {
  const session = request.getDecorator<Session | null>('session');
  if (!session) throw new Error('getSession needs a route whose access is member or admin');
  return session;
}

export function getCompanyId(request: FastifyRequest): string {
  return getSession(request).member.companyId;
}
