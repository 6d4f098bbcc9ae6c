import type { CookieSerializeOptions } from '@fastify/cookie';
import { ApiError } from '@levelmark/core';
import { secondsInDay } from 'date-fns/constants';
import type { FastifyReply, FastifyRequest } from 'fastify';

export const SESSION_COOKIE_NAME = 'levelmark_session';

const COOKIE_LIFETIME_SECONDS = 30 * secondsInDay;
const READ_METHODS = ['GET', 'HEAD'];

function getCookieOptions(publicUrl: string): CookieSerializeOptions {
  return { path: '/', httpOnly: true, sameSite: 'lax', secure: publicUrl.startsWith('https:') };
}

export function setSessionCookie(reply: FastifyReply, token: string, publicUrl: string): void {
  const options = { ...getCookieOptions(publicUrl), maxAge: COOKIE_LIFETIME_SECONDS };
  void reply.setCookie(SESSION_COOKIE_NAME, token, options);
}

export function clearSessionCookie(reply: FastifyReply, publicUrl: string): void {
  void reply.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(publicUrl));
}

/** Guards a request that uses or sets the cookie. A browser sends `Origin` with every write. */
export function rejectCrossOriginWrite(request: FastifyRequest, publicUrl: string): void {
  const { origin } = request.headers;
  if (origin === undefined || READ_METHODS.includes(request.method)) return;
  const requestedOrigin = `${new URL(publicUrl).protocol}//${request.host}`;
  if (origin === publicUrl || origin === requestedOrigin) return;
  throw new ApiError('cross_origin_request', 'This request came from another site.');
}

/** Returns the app's bearer token or, without an Authorization header, the web site's cookie. */
export function readSessionToken(request: FastifyRequest, publicUrl: string): string | undefined {
  const { authorization } = request.headers;
  if (authorization !== undefined) return /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const token = request.cookies[SESSION_COOKIE_NAME];
  if (token !== undefined) rejectCrossOriginWrite(request, publicUrl);
  return token;
}
