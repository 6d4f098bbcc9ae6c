import { createContext } from 'react';

import type { AppServices } from '../createAppServices';
import type { SessionState } from '../session/sessionManager';

export const ServicesContext = createContext<AppServices | null>(null);
export const SessionStateContext = createContext<SessionState>({ status: 'restoring' });
