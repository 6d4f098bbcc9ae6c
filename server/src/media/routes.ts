import { uploadMediaQuerySchema, uploadMediaResponseSchema } from '@levelmark/core';

import { getCompanyId } from '../auth/access';
import type { ServerDependencies } from '../dependencies';
import { type App, idParamsSchema } from '../http/app';
import { requireFound } from '../http/errors';
import { findRecord } from '../sync/recordQueries';
import { findUploadedMedia, sendMediaFile } from './downloads';
import { validateMediaFile } from './fileValidation';
import { storeMediaFile } from './storeMedia';
import { withUploadedFile } from './uploads';

export function registerMediaRoutes(app: App, dependencies: ServerDependencies): void {
  const { database, mediaDirectory } = dependencies;

  app.post(
    '/media',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Upload the file of a synced media record, in the multipart field `file`',
        querystring: uploadMediaQuerySchema,
        response: { 200: uploadMediaResponseSchema },
      },
    },
    async (request) => {
      const { mediaId } = request.query;
      const stored = await findRecord(database, getCompanyId(request), 'media', mediaId);
      const media = requireFound(stored, 'file').record;
      return withUploadedFile(request, mediaDirectory, async (file) => {
        await validateMediaFile(file, media);
        return { remoteUrl: await storeMediaFile(dependencies, media, file.path) };
      });
    },
  );

  app.get(
    '/media/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'Download a photo, underlay or report', params: idParamsSchema },
    },
    async (request, reply) => {
      const companyId = getCompanyId(request);
      const media = await findUploadedMedia(database, mediaDirectory, companyId, request.params.id);
      // A browser revalidates its copy, so the session is checked on every use.
      void reply.header('cache-control', 'private, no-cache');
      return sendMediaFile(reply, mediaDirectory, requireFound(media, 'file'));
    },
  );
}
