import { sessionResponseSchema, signInRequestSchema, signInResponseSchema } from '@levelmark/core';

import type { ServerDependencies } from '../dependencies';
import { type App, NO_CONTENT_RESPONSE } from '../http/app';
import { getSession } from './access';
import { verifyCredentials } from './credentials';
import { clearSessionCookie, readSessionToken, rejectCrossOriginWrite } from './sessionCookie';
import { loadSessionResponse, startCookieSession } from './sessionResponse';
import { createSession, deleteSession } from './sessions';

export function registerSessionRoutes(app: App, dependencies: ServerDependencies): void {
  const { database, publicUrl, getNowMs } = dependencies;

  app.post(
    '/auth/sign-in',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Start a session with a bearer token',
        body: signInRequestSchema,
        response: { 200: signInResponseSchema },
      },
    },
    async (request) => {
      const member = await verifyCredentials(dependencies, request.body, request.ip);
      const token = await createSession(database, member.id, getNowMs());
      return { token, ...(await loadSessionResponse(database, member)) };
    },
  );

  app.post(
    '/auth/session',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Start a session with a cookie',
        body: signInRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    async (request, reply) => {
      rejectCrossOriginWrite(request, publicUrl);
      const member = await verifyCredentials(dependencies, request.body, request.ip);
      return startCookieSession(dependencies, reply, member);
    },
  );

  app.get(
    '/auth/session',
    {
      config: { access: 'member' },
      schema: { summary: 'Get the signed-in member', response: { 200: sessionResponseSchema } },
    },
    (request) => loadSessionResponse(database, getSession(request).member),
  );

  app.post(
    '/auth/sign-out',
    {
      // An expired session and an inactive member can sign out too.
      config: { access: 'public' },
      schema: { summary: 'End the session', response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      const token = readSessionToken(request, publicUrl);
      if (token) {
        await deleteSession(database, token);
        clearSessionCookie(reply, publicUrl);
      }
      return reply.status(204).send();
    },
  );
}
