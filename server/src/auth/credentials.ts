import {
  ACCESS_REMOVED_MESSAGE,
  ApiError,
  SIGN_IN_REFUSED_MESSAGE,
  type SignInRequest,
} from '@levelmark/core';

import { listMembersByEmail } from '../company/members';
import type { MemberRow } from '../company/schema';
import type { Executor } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { type Attempt, countAttempt, refundAttempt } from './attemptLimiter';
import { withMinimumDuration } from './minimumDuration';
import { verifyPassword } from './passwords';

/** An email address can have an account in several companies. The password tells them apart. */
function listMembersByCredentials(
  executor: Executor,
  { email, password }: SignInRequest,
): Promise<MemberRow[]> {
  return withMinimumDuration(async () => {
    const candidates = await listMembersByEmail(executor, email);
    const matches = await Promise.all(
      candidates.map(({ passwordHash }) => verifyPassword(password, passwordHash)),
    );
    // A busy server can exceed the minimum duration, so an unknown address costs one hash too.
    if (candidates.length === 0) await verifyPassword(password, null);
    return candidates.filter((_member, index) => matches[index]);
  });
}

/** Returns the active member whom `credentials` sign in. */
export async function verifyCredentials(
  dependencies: ServerDependencies,
  credentials: SignInRequest,
  ipAddress: string,
): Promise<MemberRow> {
  const attempt: Attempt = { action: 'sign-in', ipAddress, email: credentials.email };
  await countAttempt(dependencies, attempt);
  const matches = await listMembersByCredentials(dependencies.database, credentials);
  if (matches.length === 0) throw new ApiError('invalid_credentials', SIGN_IN_REFUSED_MESSAGE);
  await refundAttempt(dependencies, attempt);
  const member = matches.find(({ active }) => active);
  if (!member) throw new ApiError('member_inactive', ACCESS_REMOVED_MESSAGE);
  return member;
}

/**
 * Rejects the password of the same email address in another company, which would make sign-in
 * ambiguous. The rejection confirms that password, so the caller must count the attempt first.
 */
export async function assertPasswordUnused(
  executor: Executor,
  { id, email }: MemberRow,
  password: string,
): Promise<void> {
  const matches = await listMembersByCredentials(executor, { email, password });
  if (matches.some((member) => member.id !== id)) {
    const message = 'You already use this password with another company. Choose a different one.';
    throw new ApiError('invalid_request', message);
  }
}
