import { ACCESS_REMOVED_MESSAGE, type SignInRequest } from '@levelmark/core';
import { noop } from 'es-toolkit';

import type { Unsubscribe } from '../adapters/monitors';
import { postSignIn, postSignOut } from '../api/endpoints';
import { createHttpClient } from '../api/httpClient';
import { createTaskQueue } from '../createTaskQueue';
import { reportError } from '../reportError';
import { openReplica, type Replica } from '../storage/replica';
import type { AccountState } from '../store/accountSlice';
import { eraseSyncedData } from '../sync/eviction';
import { readCredentials, removeCredentials, writeCredentials } from './credentials';
import {
  createMemberSession,
  type MemberSession,
  type SessionEndReason,
  type SessionEnvironment,
} from './memberSession';

const END_NOTICES: Record<SessionEndReason, string | undefined> = {
  signedOut: undefined,
  expired: 'Your session has ended. Sign in again to keep syncing.',
  accessRemoved: ACCESS_REMOVED_MESSAGE,
};

export type SessionState =
  | { status: 'restoring' }
  | { status: 'restoreFailed'; retry: () => void }
  | { status: 'signedOut'; notice?: string }
  | { status: 'signedIn'; session: MemberSession };

export interface SessionManager {
  getState: () => SessionState;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Resumes the stored session, without a request. */
  restoreSession: () => Promise<void>;
  signIn: (request: SignInRequest) => Promise<void>;
  signOut: () => Promise<void>;
}

export function createSessionManager(environment: SessionEnvironment): SessionManager {
  const { adapters } = environment;
  const enqueueTask = createTaskQueue();
  const listeners = new Set<() => void>();
  // One replica per member and process: storage has a single writer, and unwritten edits outlive a session.
  const replicas = new Map<string, Replica>();
  let state: SessionState = { status: 'restoring' };

  function setState(nextState: SessionState): void {
    state = nextState;
    for (const listener of listeners) listener();
  }

  async function startSession(
    token: string,
    memberId: string,
    initialAccount?: AccountState,
  ): Promise<void> {
    const replica =
      replicas.get(memberId) ?? (await openReplica(adapters, memberId, initialAccount));
    if (!replica) {
      // The iOS keychain keeps the token when the app and its data are removed.
      setState({ status: 'signedOut' });
      return;
    }
    replicas.set(memberId, replica);
    await replica.flushWrites().catch(noop);
    const session = createMemberSession(
      environment,
      token,
      replica,
      (reason) => void enqueueTask(() => endSession(session, reason)),
    );
    adapters.crashReporter.setUserId(memberId);
    setState({ status: 'signedIn', session });
  }

  async function endSession(session: MemberSession, reason: SessionEndReason): Promise<void> {
    if (state.status !== 'signedIn' || state.session !== session) return;
    const reportFailure = (error: unknown): void =>
      reportError(adapters.crashReporter, 'endSession', error);
    const syncStopped = session.stopSync();
    await removeCredentials(adapters.secureStore).catch(reportFailure);
    setState({ status: 'signedOut', notice: END_NOTICES[reason] });
    await syncStopped;
    await (
      reason === 'accessRemoved' ? eraseSyncedData(session) : session.replica.flushWrites()
    ).catch(reportFailure);
    adapters.crashReporter.setUserId('');
  }

  async function restoreSession(): Promise<void> {
    if (state.status === 'signedIn' || state.status === 'signedOut') return;
    setState({ status: 'restoring' });
    try {
      const credentials = await readCredentials(adapters.secureStore);
      if (credentials) await startSession(credentials.token, credentials.memberId);
      else setState({ status: 'signedOut' });
    } catch (error) {
      reportError(adapters.crashReporter, 'restoreSession', error);
      setState({ status: 'restoreFailed', retry: () => void enqueueTask(restoreSession) });
    }
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    restoreSession: () => enqueueTask(restoreSession),
    async signIn(request) {
      const { token, member, company } = await postSignIn(createHttpClient(environment), request);
      const companyData = { company, members: [member], symbols: [], equipment: [] };
      await enqueueTask(async () => {
        if (state.status === 'signedIn') await endSession(state.session, 'signedOut');
        await writeCredentials(adapters.secureStore, { token, memberId: member.id });
        await startSession(token, member.id, { member, companyData, companyVersion: 0 });
      });
    },
    async signOut() {
      if (state.status !== 'signedIn') return;
      const { session } = state;
      await enqueueTask(() => endSession(session, 'signedOut'));
      // Signing out works offline: the device has erased the token, which then expires on the server.
      void postSignOut(createHttpClient(environment, { token: session.token })).catch(noop);
    },
  };
}
