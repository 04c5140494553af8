import { createContext, use, type Context } from 'react';
import type { Account } from '../services/account';
import type { Services } from '../services/platform';
import type { Session } from '../services/session/session';

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useRequiredContext<T>(context: Context<T | null>): T {
  const value = use(context);
  if (!value) {
    throw new Error('A context was read outside its provider');
  }
  return value;
}

export const useServices = () => useRequiredContext(ServicesContext);
export const useSession = () => useRequiredContext(SessionContext);
export const useAccount = () => useRequiredContext(AccountContext);
