import type {
  ProjectIndexResponse,
  ProjectTableQuery,
  ProjectTableResponse,
  SyncRequest,
  SyncResponse,
} from '@levelmark/core';

import { baseApi } from './baseApi';

export const recordsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    sync: build.mutation<SyncResponse, SyncRequest>({
      query: (body) => ({ url: 'sync', method: 'POST', body }),
    }),
    getProjectIndex: build.query<ProjectIndexResponse, string>({
      query: (projectId) => `company/projects/${projectId}`,
    }),
    listProjects: build.query<ProjectTableResponse, ProjectTableQuery>({
      query: (params) => ({ url: 'company/projects', params }),
      providesTags: ['ProjectTable'],
    }),
  }),
});

export const { useListProjectsQuery } = recordsApi;
