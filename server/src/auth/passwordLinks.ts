import {
  ApiError,
  type PasswordLink,
  type PasswordLinkPurpose,
  SET_PASSWORD_PATH,
} from '@levelmark/core';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gt, lte } from 'drizzle-orm';

import { type MemberRow, members } from '../company/schema';
import type { Executor } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { passwordLinks } from './schema';
import { createToken, hashToken } from './tokens';

export const LINK_LIFETIME_DAYS: Record<PasswordLinkPurpose, number> = { invitation: 7, reset: 1 };

/** Creates an invitation for a `member` without a password, and otherwise a reset link. */
export async function createPasswordLink(
  { database, publicUrl, getNowMs }: ServerDependencies,
  member: MemberRow,
): Promise<PasswordLink> {
  const token = createToken();
  const purpose = member.passwordHash === null ? 'invitation' : 'reset';
  const expiresAt = getNowMs() + LINK_LIFETIME_DAYS[purpose] * millisecondsInDay;
  await database
    .insert(passwordLinks)
    .values({ tokenHash: hashToken(token), memberId: member.id, purpose, expiresAt });
  return { purpose, url: `${publicUrl}${SET_PASSWORD_PATH}#${token}`, expiresAt, isMailed: false };
}

/** Locks the link until the transaction of `executor` ends, so that it is used only once. */
export async function requirePasswordLink(
  executor: Executor,
  token: string,
  nowMs: number,
): Promise<{ purpose: PasswordLinkPurpose; member: MemberRow }> {
  const [link] = await executor
    .select({ purpose: passwordLinks.purpose, member: members })
    .from(members)
    .innerJoin(passwordLinks, eq(passwordLinks.memberId, members.id))
    .where(and(eq(passwordLinks.tokenHash, hashToken(token)), gt(passwordLinks.expiresAt, nowMs)))
    .for('no key update');
  if (!link?.member.active) {
    throw new ApiError('link_expired', 'This link has expired or was already used.');
  }
  return link;
}

export async function deletePasswordLinks(executor: Executor, memberId: string): Promise<void> {
  await executor.delete(passwordLinks).where(eq(passwordLinks.memberId, memberId));
}

export async function deleteExpiredPasswordLinks(executor: Executor, nowMs: number): Promise<void> {
  await executor.delete(passwordLinks).where(lte(passwordLinks.expiresAt, nowMs));
}
