import type {
  ChangePasswordRequest,
  PasswordLinkDetails,
  SessionResponse,
  SetPasswordRequest,
  SignInRequest,
} from '@levelmark/core';

import { baseApi } from './baseApi';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSession: build.query<SessionResponse, undefined>({
      query: () => 'auth/session',
      providesTags: ['Members'],
    }),
    signIn: build.mutation<SessionResponse, SignInRequest>({
      query: (body) => ({ url: 'auth/session', method: 'POST', body }),
    }),
    signOut: build.mutation<null, undefined>({
      query: () => ({ url: 'auth/sign-out', method: 'POST' }),
    }),
    requestPasswordReset: build.mutation<null, { email: string }>({
      query: (body) => ({ url: 'auth/forgot-password', method: 'POST', body }),
    }),
    getPasswordLink: build.query<PasswordLinkDetails, string>({
      query: (token) => ({ url: 'auth/password-link', method: 'POST', body: { token } }),
    }),
    setPassword: build.mutation<SessionResponse, SetPasswordRequest>({
      query: (body) => ({ url: 'auth/set-password', method: 'POST', body }),
    }),
    changePassword: build.mutation<null, ChangePasswordRequest>({
      query: (body) => ({ url: 'auth/change-password', method: 'POST', body }),
    }),
  }),
});

export const {
  useGetSessionQuery,
  useSignInMutation,
  useSignOutMutation,
  useRequestPasswordResetMutation,
  useGetPasswordLinkQuery,
  useSetPasswordMutation,
  useChangePasswordMutation,
} = accountApi;
