import {
  ApiError,
  changePasswordRequestSchema,
  forgotPasswordRequestSchema,
  passwordLinkDetailsSchema,
  passwordLinkRequestSchema,
  sessionResponseSchema,
  setPasswordRequestSchema,
} from '@levelmark/core';

import { loadCompany } from '../company/companyData';
import { listMembersByEmail } from '../company/members';
import { runTransaction } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { type App, NO_CONTENT_RESPONSE } from '../http/app';
import { getSession } from './access';
import { countAttempt } from './attemptLimiter';
import { assertPasswordUnused } from './credentials';
import { withMinimumDuration } from './minimumDuration';
import { requirePasswordLink } from './passwordLinks';
import { preparePasswordMail, trySendMail } from './passwordMail';
import { hashPassword, replacePassword, verifyPassword } from './passwords';
import { rejectCrossOriginWrite } from './sessionCookie';
import { startCookieSession } from './sessionResponse';

export function registerPasswordRoutes(app: App, dependencies: ServerDependencies): void {
  const { database, mailer, publicUrl, getNowMs } = dependencies;

  async function mailResetLinks(email: string): Promise<void> {
    const members = await listMembersByEmail(database, email);
    for (const member of members.filter(({ active }) => active)) {
      const { message } = await preparePasswordMail(dependencies, member);
      // Not awaited: the mail server's delay would reveal that the account exists.
      void trySendMail(dependencies, message);
    }
  }

  app.post(
    '/auth/forgot-password',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a reset link for each account of the email address',
        body: forgotPasswordRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      if (!mailer) {
        const message = 'This server does not send email. Ask your admin for a reset link.';
        throw new ApiError('service_unavailable', message);
      }
      const { email } = request.body;
      await countAttempt(dependencies, { action: 'forgot-password', ipAddress: request.ip, email });
      await withMinimumDuration(() => mailResetLinks(email));
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/password-link',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Describe an invitation or reset link',
        body: passwordLinkRequestSchema,
        response: { 200: passwordLinkDetailsSchema },
      },
    },
    async ({ body }) => {
      const { purpose, member } = await requirePasswordLink(database, body.token, getNowMs());
      const company = await loadCompany(database, member.companyId);
      return { purpose, email: member.email, name: member.name, companyName: company.name };
    },
  );

  app.post(
    '/auth/set-password',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Set a password with a link, and start a session with a cookie',
        body: setPasswordRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    async (request, reply) => {
      rejectCrossOriginWrite(request, publicUrl);
      const { token, password } = request.body;
      const { member } = await requirePasswordLink(database, token, getNowMs());
      const { email } = member;
      await countAttempt(dependencies, { action: 'new-password', ipAddress: request.ip, email });
      await assertPasswordUnused(database, member, password);
      const passwordHash = await hashPassword(password);
      await runTransaction(database, async (transaction) => {
        // A concurrent request may have used the link since the check above.
        await requirePasswordLink(transaction, token, getNowMs());
        await replacePassword(transaction, member.id, passwordHash);
      });
      return startCookieSession(dependencies, reply, member);
    },
  );

  app.post(
    '/auth/change-password',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Change the password and end the other sessions',
        body: changePasswordRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const { member, tokenHash } = getSession(request);
      const { email } = member;
      await countAttempt(dependencies, { action: 'new-password', ipAddress: request.ip, email });
      if (!(await verifyPassword(request.body.currentPassword, member.passwordHash))) {
        throw new ApiError('invalid_request', 'That is not your current password.');
      }
      await assertPasswordUnused(database, member, request.body.newPassword);
      const passwordHash = await hashPassword(request.body.newPassword);
      await runTransaction(database, (transaction) =>
        replacePassword(transaction, member.id, passwordHash, tokenHash),
      );
      return reply.status(204).send();
    },
  );
}
