import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';

import { members } from '../company/schema';
import type { Executor } from '../database/connection';
import { deletePasswordLinks } from './passwordLinks';
import { deleteMemberSessions } from './sessions';

/** The library's defaults are Argon2id with 19 MiB of memory and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes the same time without a `passwordHash`, so that timing reveals no account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

/** Also ends the member's links, and every session other than `currentTokenHash`. */
export async function replacePassword(
  transaction: Executor,
  memberId: string,
  passwordHash: string,
  currentTokenHash?: string,
): Promise<void> {
  await transaction.update(members).set({ passwordHash }).where(eq(members.id, memberId));
  await deletePasswordLinks(transaction, memberId);
  await deleteMemberSessions(transaction, memberId, currentTokenHash);
}
