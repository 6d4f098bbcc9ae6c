import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { and, eq, gt, lte, ne } from 'drizzle-orm';

import { type MemberRow, members } from '../company/schema';
import type { Executor } from '../database/connection';
import { sessions } from './schema';
import { createToken, hashToken } from './tokens';

const IDLE_TIMEOUT_MS = 90 * millisecondsInDay;
const LAST_USE_RESOLUTION_MS = millisecondsInHour;

export interface Session {
  tokenHash: string;
  member: MemberRow;
}

/** Returns the session's token, of which only the hash is stored. */
export async function createSession(
  executor: Executor,
  memberId: string,
  nowMs: number,
): Promise<string> {
  const token = createToken();
  await executor
    .insert(sessions)
    .values({ tokenHash: hashToken(token), memberId, lastUsedAt: nowMs });
  return token;
}

/** Finds the session of `token` and restarts its idle timeout. */
export async function resumeSession(
  executor: Executor,
  token: string,
  nowMs: number,
): Promise<Session | undefined> {
  const tokenHash = hashToken(token);
  const hasToken = eq(sessions.tokenHash, tokenHash);
  const [row] = await executor
    .select({ member: members, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(and(hasToken, gt(sessions.lastUsedAt, nowMs - IDLE_TIMEOUT_MS)));
  if (!row) return undefined;
  if (nowMs - row.lastUsedAt > LAST_USE_RESOLUTION_MS) {
    await executor.update(sessions).set({ lastUsedAt: nowMs }).where(hasToken);
  }
  return { tokenHash, member: row.member };
}

export async function deleteSession(executor: Executor, token: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function deleteMemberSessions(
  executor: Executor,
  memberId: string,
  excludedTokenHash?: string,
): Promise<void> {
  const isIncluded = excludedTokenHash ? ne(sessions.tokenHash, excludedTokenHash) : undefined;
  await executor.delete(sessions).where(and(eq(sessions.memberId, memberId), isIncluded));
}

export async function deleteExpiredSessions(executor: Executor, nowMs: number): Promise<void> {
  await executor.delete(sessions).where(lte(sessions.lastUsedAt, nowMs - IDLE_TIMEOUT_MS));
}
