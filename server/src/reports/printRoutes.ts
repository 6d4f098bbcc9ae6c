import { ApiError, printReportResponseSchema, reportChoicesSchema } from '@levelmark/core';
import pLimit from 'p-limit';

import { getSession } from '../auth/access';
import type { ServerDependencies } from '../dependencies';
import { type App, idParamsSchema } from '../http/app';
import { generateReport } from './generateReport';

// Each running report has a Chromium process of its own.
const MAX_RUNNING_REPORT_COUNT = 2;
const MAX_QUEUED_REPORT_COUNT = 8;

export function registerPrintRoutes(app: App, dependencies: ServerDependencies): void {
  const limitConcurrency = pLimit(MAX_RUNNING_REPORT_COUNT);

  app.post(
    '/projects/:id/reports',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Generate a report from the stored records of a project',
        params: idParamsSchema,
        body: reportChoicesSchema,
        response: { 201: printReportResponseSchema },
      },
    },
    async (request, reply) => {
      if (limitConcurrency.pendingCount >= MAX_QUEUED_REPORT_COUNT) {
        throw new ApiError(
          'service_unavailable',
          'The server is busy making other reports. Try again in a minute.',
        );
      }
      const reportRequest = {
        member: getSession(request).member,
        projectId: request.params.id,
        choices: request.body,
      };
      const records = await limitConcurrency(() => generateReport(dependencies, reportRequest));
      return reply.status(201).send(records);
    },
  );
}
