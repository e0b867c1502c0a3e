import { createContext, use } from 'react';
import type { User } from '@domain/contracts/accounts';

export const AccountContext = createContext<User | null>(null);

/** The signed-in account as last seen, available offline and from the first render. */
export function useAccount(): User {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in session.');
  return account;
}
