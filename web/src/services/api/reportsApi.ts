import type { PrintReportResponse, ReportChoices, ShareResponse } from '@levelmark/core';
import { baseApi, FILE_REQUEST_TIMEOUT_MS } from './baseApi';

export const { useGenerateReportMutation, useShareReportMutation, useRevokeShareLinkMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      generateReport: build.mutation<
        PrintReportResponse,
        { projectId: string; choices: ReportChoices }
      >({
        query: ({ projectId, choices }) => ({
          url: `projects/${projectId}/reports`,
          method: 'POST',
          body: choices,
          timeout: FILE_REQUEST_TIMEOUT_MS,
        }),
        invalidatesTags: ['Project'],
      }),
      shareReport: build.mutation<ShareResponse, string>({
        query: (reportId) => ({ url: `reports/${reportId}/share`, method: 'POST' }),
        invalidatesTags: ['Project'],
      }),
      revokeShareLink: build.mutation<null, string>({
        query: (reportId) => ({ url: `reports/${reportId}/share`, method: 'DELETE' }),
        invalidatesTags: ['Project'],
      }),
    }),
  });
