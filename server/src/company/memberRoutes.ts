import {
  ApiError,
  inviteMemberRequestSchema,
  inviteMemberResponseSchema,
  memberAccountSchema,
  passwordLinkSchema,
  updateMemberRequestSchema,
} from '@levelmark/core';
import { z } from 'zod';

import { getCompanyId } from '../auth/access';
import { issuePasswordLink } from '../auth/passwordMail';
import type { ServerDependencies } from '../dependencies';
import { type App, idParamsSchema } from '../http/app';
import { editCompanyData, listMembers } from './companyData';
import { insertMember, loadMember, updateMember } from './members';
import { convertToMemberAccount } from './rows';

export function registerMemberRoutes(app: App, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  app.get(
    '/company/members',
    {
      config: { access: 'admin' },
      schema: { summary: 'List the members', response: { 200: z.array(memberAccountSchema) } },
    },
    async (request) => {
      const members = await listMembers(database, getCompanyId(request));
      return members.map(convertToMemberAccount);
    },
  );

  app.post(
    '/company/members',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Invite a member',
        body: inviteMemberRequestSchema,
        response: { 200: inviteMemberResponseSchema },
      },
    },
    async (request) => {
      const companyId = getCompanyId(request);
      const member = await editCompanyData(database, companyId, (transaction) =>
        insertMember(transaction, companyId, request.body),
      );
      const link = await issuePasswordLink(dependencies, member);
      return { member: convertToMemberAccount(member), link };
    },
  );

  app.patch(
    '/company/members/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Rename, deactivate or reactivate a member, or change their role',
        params: idParamsSchema,
        body: updateMemberRequestSchema,
        response: { 200: memberAccountSchema },
      },
    },
    (request) => {
      const companyId = getCompanyId(request);
      return editCompanyData(database, companyId, async (transaction) => {
        const member = await loadMember(transaction, companyId, request.params.id);
        return convertToMemberAccount(await updateMember(transaction, member, request.body));
      });
    },
  );

  app.post(
    '/company/members/:id/password-link',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Create an invitation or reset link',
        params: idParamsSchema,
        response: { 200: passwordLinkSchema },
      },
    },
    async (request) => {
      const member = await loadMember(database, getCompanyId(request), request.params.id);
      if (!member.active) throw new ApiError('invalid_request', 'Reactivate this member first.');
      return issuePasswordLink(dependencies, member);
    },
  );
}
