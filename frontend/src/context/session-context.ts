import { createContext } from 'react';
import type { Session } from '@/src/application/session/session';

export const SessionContext = createContext<Session | null>(null);
