import type { CompanyData, Member, UnitSystem } from '@levelmark/core';
import { createAction, createReducer, type Reducer } from '@reduxjs/toolkit';

import { applySyncResponse, resetDatabaseEpoch } from './actions';
import { checkpointActions } from './checkpointSlice';

export interface AccountState {
  member: Member;
  companyData: CompanyData;
  companyVersion: number;
  /** The member's own display units, which replace the company's. */
  units?: UnitSystem;
}

export const setUnits = createAction<UnitSystem>('account/setUnits');

export function createAccountReducer(initialState: AccountState): Reducer<AccountState> {
  return createReducer(initialState, (builder) => {
    builder.addCase(setUnits, (state, { payload }) => {
      state.units = payload;
    });
    builder.addCase(resetDatabaseEpoch, (state) => {
      state.companyVersion = 0;
    });
    builder.addCase(checkpointActions.clearCursors, (state) => {
      state.companyData = {
        ...state.companyData,
        members: [state.member],
        symbols: [],
        equipment: [],
      };
      state.companyVersion = 0;
    });
    builder.addCase(applySyncResponse, (state, { payload }) => {
      const { companyData, companyVersion } = payload.response;
      if (!companyData) return;
      state.companyData = companyData;
      state.companyVersion = companyVersion;
      state.member = companyData.members.find(({ id }) => id === state.member.id) ?? state.member;
    });
  });
}
