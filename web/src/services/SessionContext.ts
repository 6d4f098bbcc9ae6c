import type { CompanyData, Member } from '@levelmark/core';
import { createContext, use } from 'react';

interface Session extends CompanyData {
  member: Member;
}

export const SessionContext = createContext<Session | null>(null);

/** Returns the signed-in member with the company's pull-only records. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SiteLayout');
  return session;
}
