import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type ClockReading, hasLockTimedOut } from '@/security/lockTimeout';
import type { User } from '@domain/contracts/accounts';
import type { Poisha } from '@domain/money';

type LockReason = 'inactivity' | 'expiry';

/** Persisted to AsyncStorage, so it must never hold the token or any other secret. */
interface SessionState {
  /** The last account that the server returned. Null when signed out. */
  account: User | null;
  lockReason: LockReason | null;
  lastActive: ClockReading | null;
  /** True if the server, and not the user, ended the last session. */
  wasRevoked: boolean;
  /** Ids of signed-out accounts whose ledger replica is not deleted yet. */
  orphanedReplicaIds: string[];
}

const initialState: SessionState = {
  account: null,
  lockReason: null,
  lastActive: null,
  wasRevoked: false,
  orphanedReplicaIds: [],
};

/** Support has deleted the account with this id. Every slice must drop its data. */
export const accountDeleted = createAction<string>('session/accountDeleted');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: ({ orphanedReplicaIds }, { payload: account }: PayloadAction<User>) => ({
      ...initialState,
      account,
      orphanedReplicaIds: orphanedReplicaIds.filter((id) => id !== account.id),
    }),
    signedOut: (
      { account, orphanedReplicaIds },
      action: PayloadAction<{ wasRevoked: boolean }>
    ) => ({
      ...initialState,
      ...action.payload,
      orphanedReplicaIds: account ? [...orphanedReplicaIds, account.id] : orphanedReplicaIds,
    }),
    replicaDeleted(state, { payload: accountId }: PayloadAction<string>) {
      state.orphanedReplicaIds = state.orphanedReplicaIds.filter((id) => id !== accountId);
    },
    accountLoaded(state, action: PayloadAction<User>) {
      // A response can arrive after its account has signed out.
      if (state.account?.id === action.payload.id) state.account = action.payload;
    },
    walletBalanceLoaded(state, action: PayloadAction<{ accountId: string; balance: Poisha }>) {
      const { accountId, balance } = action.payload;
      if (state.account?.id === accountId) state.account.walletBalance = balance;
    },
    activityRecorded(state, action: PayloadAction<ClockReading>) {
      if (state.lastActive && hasLockTimedOut(state.lastActive, action.payload)) {
        state.lockReason ??= 'inactivity';
      }
      state.lastActive = action.payload;
    },
    sessionExpired(state) {
      state.lockReason = 'expiry';
    },
    sessionUnlocked(state) {
      state.lockReason = null;
    },
  },
});

export const {
  signedIn,
  signedOut,
  replicaDeleted,
  accountLoaded,
  walletBalanceLoaded,
  activityRecorded,
  sessionExpired,
  sessionUnlocked,
} = sessionSlice.actions;
