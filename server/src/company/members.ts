import { randomUUID } from 'node:crypto';

import { ApiError, type InviteMemberRequest, type UpdateMemberRequest } from '@levelmark/core';
import { and, eq } from 'drizzle-orm';

import { deletePasswordLinks } from '../auth/passwordLinks';
import { deleteMemberSessions } from '../auth/sessions';
import type { Executor } from '../database/connection';
import { requireFound } from '../http/errors';
import { type MemberRow, members } from './schema';

/** Searches every company, so no response may reveal the result to a member. */
export function listMembersByEmail(executor: Executor, email: string): Promise<MemberRow[]> {
  return executor.select().from(members).where(eq(members.email, email)).orderBy(members.companyId);
}

export async function loadMember(
  executor: Executor,
  companyId: string,
  memberId: string,
): Promise<MemberRow> {
  const [member] = await executor
    .select()
    .from(members)
    .where(and(eq(members.companyId, companyId), eq(members.id, memberId)));
  return requireFound(member, 'member');
}

export async function insertMember(
  transaction: Executor,
  companyId: string,
  details: InviteMemberRequest,
): Promise<MemberRow> {
  const [member] = await transaction
    .insert(members)
    .values({ ...details, id: randomUUID(), companyId })
    .onConflictDoNothing({ target: [members.email, members.companyId] })
    .returning();
  if (!member)
    throw new ApiError('already_exists', 'Your company already has a member with this email.');
  return member;
}

/** Call it inside `editCompanyData`, whose lock keeps two admins from removing each other. */
export async function updateMember(
  transaction: Executor,
  member: MemberRow,
  { name = member.name, role = member.role, active = member.active }: UpdateMemberRequest,
): Promise<MemberRow> {
  await transaction.update(members).set({ name, role, active }).where(eq(members.id, member.id));
  const activeAdminCount = await transaction.$count(
    members,
    and(eq(members.companyId, member.companyId), eq(members.role, 'admin'), members.active),
  );
  if (activeAdminCount === 0) {
    throw new ApiError('last_admin', 'A company needs at least one active admin.');
  }
  // An inactive member's sessions remain, so that their devices receive "Access removed".
  // Reactivation must not revive them: one may be on a lost phone.
  if (active && !member.active) {
    await deleteMemberSessions(transaction, member.id);
    await deletePasswordLinks(transaction, member.id);
  }
  return { ...member, name, role, active };
}
