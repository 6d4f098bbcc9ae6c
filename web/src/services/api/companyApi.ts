import type {
  Company,
  CompanyData,
  CreateSymbolRequest,
  Equipment,
  EquipmentRequest,
  PlanSymbol,
  UpdateCompanyRequest,
} from '@levelmark/core';

import { baseApi, createFileForm, FILE_REQUEST_TIMEOUT_MS } from './baseApi';

export const companyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCompanyData: build.query<CompanyData, undefined>({
      query: () => 'company',
      providesTags: ['Company', 'Members'],
    }),
    updateCompany: build.mutation<Company, UpdateCompanyRequest>({
      query: (body) => ({ url: 'company', method: 'PATCH', body }),
      invalidatesTags: ['Company'],
    }),
    uploadLogo: build.mutation<Company, File>({
      query: (file) => ({
        url: 'company/logo',
        method: 'PUT',
        body: createFileForm(file),
        timeout: FILE_REQUEST_TIMEOUT_MS,
      }),
      invalidatesTags: ['Company'],
    }),
    removeLogo: build.mutation<Company, undefined>({
      query: () => ({ url: 'company/logo', method: 'DELETE' }),
      invalidatesTags: ['Company'],
    }),
    createSymbol: build.mutation<PlanSymbol, CreateSymbolRequest>({
      query: (body) => ({ url: 'company/symbols', method: 'POST', body }),
      invalidatesTags: ['Company'],
    }),
    renameSymbol: build.mutation<PlanSymbol, { id: string; name: string }>({
      query: ({ id, ...body }) => ({ url: `company/symbols/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Company'],
    }),
    removeSymbol: build.mutation<null, string>({
      query: (id) => ({ url: `company/symbols/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Company'],
    }),
    saveEquipment: build.mutation<Equipment, EquipmentRequest & { id?: string }>({
      query: ({ id, ...body }) =>
        id === undefined
          ? { url: 'company/equipment', method: 'POST', body }
          : { url: `company/equipment/${id}`, method: 'PUT', body },
      invalidatesTags: ['Company'],
    }),
    removeEquipment: build.mutation<null, string>({
      query: (id) => ({ url: `company/equipment/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Company'],
    }),
  }),
});

export const {
  useGetCompanyDataQuery,
  useUpdateCompanyMutation,
  useUploadLogoMutation,
  useRemoveLogoMutation,
  useCreateSymbolMutation,
  useRenameSymbolMutation,
  useRemoveSymbolMutation,
  useSaveEquipmentMutation,
  useRemoveEquipmentMutation,
} = companyApi;
