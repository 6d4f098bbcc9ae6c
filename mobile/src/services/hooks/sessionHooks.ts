import type { CompanyData, CreationContext, Member, UnitSystem } from '@levelmark/core';
import { use, useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { AppServices } from '../createAppServices';
import type { MemberSession } from '../session/memberSession';
import type { SessionManager, SessionState } from '../session/sessionManager';
import { setUnits } from '../store/accountSlice';
import type { ReplicaState } from '../store/createReplicaStore';
import { ServicesContext, SessionStateContext } from './contexts';

export const useReplicaSelector = useSelector.withTypes<ReplicaState>();

export function useSessionState(): SessionState {
  return use(SessionStateContext);
}

/** While a member is signed in, `httpClient` sends their token. */
export function useServices(): AppServices {
  const services = use(ServicesContext);
  const state = useSessionState();
  if (!services) throw new Error('useServices must be called inside ServicesProvider');
  return useMemo(
    () =>
      state.status === 'signedIn'
        ? { ...services, httpClient: state.session.httpClient }
        : services,
    [services, state],
  );
}

export function useMemberSession(): MemberSession {
  const state = useSessionState();
  if (state.status !== 'signedIn')
    throw new Error(`useMemberSession needs the status signedIn, received ${state.status}`);
  return state.session;
}

export function useSignIn(): SessionManager['signIn'] {
  return useServices().sessionManager.signIn;
}

export function useSignOut(): SessionManager['signOut'] {
  return useServices().sessionManager.signOut;
}

export function useMember(): Member {
  return useReplicaSelector(({ account }) => account.member);
}

export function useCompanyData(): CompanyData {
  return useReplicaSelector(({ account }) => account.companyData);
}

export function useUnits(): UnitSystem {
  return useReplicaSelector(({ account }) => account.units ?? account.companyData.company.units);
}

export function useSetUnits(): (units: UnitSystem) => void {
  const dispatch = useDispatch();
  return useCallback(
    (units) => {
      dispatch(setUnits(units));
    },
    [dispatch],
  );
}

export function useCreationContext(): () => CreationContext {
  const { replica, getNowMs, createId } = useMemberSession();
  return useCallback(() => {
    const { member, companyData } = replica.store.getState().account;
    return { member, company: companyData.company, now: new Date(getNowMs()), createId };
  }, [replica, getNowMs, createId]);
}
