import type { SessionResponse } from '@levelmark/core';
import type { FastifyReply } from 'fastify';

import { loadCompany } from '../company/companyData';
import { convertToMember } from '../company/rows';
import type { MemberRow } from '../company/schema';
import type { Executor } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { setSessionCookie } from './sessionCookie';
import { createSession } from './sessions';

export async function loadSessionResponse(
  executor: Executor,
  member: MemberRow,
): Promise<SessionResponse> {
  const company = await loadCompany(executor, member.companyId);
  return { member: convertToMember(member), company };
}

export async function startCookieSession(
  { database, publicUrl, getNowMs }: ServerDependencies,
  reply: FastifyReply,
  member: MemberRow,
): Promise<SessionResponse> {
  setSessionCookie(reply, await createSession(database, member.id, getNowMs()), publicUrl);
  return loadSessionResponse(database, member);
}
