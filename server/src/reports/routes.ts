import { shareResponseSchema } from '@levelmark/core';
import { z } from 'zod';

import { getCompanyId } from '../auth/access';
import type { ServerDependencies } from '../dependencies';
import { type App, idParamsSchema, NO_CONTENT_RESPONSE } from '../http/app';
import { sendMediaFile } from '../media/downloads';
import { findSharedMedia, revokeShareLink, shareReport } from './shareLinks';
import { sendUnavailablePage } from './unavailablePage';

export function registerShareRoutes(app: App, dependencies: ServerDependencies): void {
  app.post(
    '/reports/:id/share',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get the live share link of a report, or create one',
        params: idParamsSchema,
        response: { 200: shareResponseSchema },
      },
    },
    (request) => shareReport(dependencies, getCompanyId(request), request.params.id),
  );

  app.delete(
    '/reports/:id/share',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Revoke the share link of a report',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await revokeShareLink(dependencies, getCompanyId(request), request.params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/r/:token',
    {
      config: { access: 'public' },
      schema: { summary: 'View a shared report', params: z.object({ token: z.string() }) },
    },
    async (request, reply) => {
      void reply.header('x-robots-tag', 'noindex, nofollow');
      const media = await findSharedMedia(dependencies, request.params.token);
      if (!media) return sendUnavailablePage(reply);
      void reply.header('content-disposition', 'inline; filename="Foundation survey.pdf"');
      return sendMediaFile(reply, dependencies.mediaDirectory, media);
    },
  );
}
