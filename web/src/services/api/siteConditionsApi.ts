import type { Coordinates, SiteConditionsResponse } from '@levelmark/core';

import { baseApi } from './baseApi';

export const { useFetchSiteConditionsMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // A query would repeat on every focus, and each response becomes a record.
    fetchSiteConditions: build.mutation<SiteConditionsResponse, Coordinates>({
      query: (params) => ({ url: 'site-conditions', params }),
    }),
  }),
});
