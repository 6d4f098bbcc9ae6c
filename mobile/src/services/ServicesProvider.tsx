import { type ReactElement, type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { Provider } from 'react-redux';

import type { AppServices } from './createAppServices';
import { ServicesContext, SessionStateContext } from './hooks/contexts';
import type { MemberSession } from './session/memberSession';
import { SiteConditionsFetcher } from './site/SiteConditionsFetcher';

interface MemberProviderProps {
  session: MemberSession;
  children: ReactNode;
}

function MemberProvider({ session, children }: MemberProviderProps): ReactElement {
  const { scheduler, replica } = session;

  useEffect(() => {
    scheduler.start();
    return scheduler.stop;
  }, [scheduler]);

  return (
    <Provider store={replica.store}>
      <SiteConditionsFetcher />
      {children}
    </Provider>
  );
}

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

/** Restores the session and runs sync while it is mounted. `children` remount on sign-in and sign-out. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const { sessionManager } = services;
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);

  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);

  return (
    <ServicesContext value={services}>
      <SessionStateContext value={state}>
        {state.status === 'signedIn' ? (
          <MemberProvider session={state.session}>{children}</MemberProvider>
        ) : (
          children
        )}
      </SessionStateContext>
    </ServicesContext>
  );
}
