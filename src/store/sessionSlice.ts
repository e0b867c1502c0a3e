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
  /** Ids of signed-out accounts whose replica holds records that the server has lost. */
  retainedReplicaIds: string[];
}

const initialState: SessionState = {
  account: null,
  lockReason: null,
  lastActive: null,
  wasRevoked: false,
  orphanedReplicaIds: [],
  retainedReplicaIds: [],
};

export interface SignOutOptions {
  wasRevoked: boolean;
  /** Keeps the ledger replica on the phone for the account's next sign-in. */
  retainsReplica?: boolean;
}

/** Support has deleted the account with this id. Every slice must drop its data. */
export const accountDeleted = createAction<string>('session/accountDeleted');

const omitId = (ids: string[], omittedId: string) => ids.filter((id) => id !== omittedId);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload: account }: PayloadAction<User>) => ({
      ...initialState,
      account,
      orphanedReplicaIds: omitId(state.orphanedReplicaIds, account.id),
      retainedReplicaIds: omitId(state.retainedReplicaIds, account.id),
    }),
    signedOut(state, { payload: { wasRevoked, retainsReplica } }: PayloadAction<SignOutOptions>) {
      const replicaIds = retainsReplica ? state.retainedReplicaIds : state.orphanedReplicaIds;
      if (state.account) replicaIds.push(state.account.id);
      state.account = null;
      state.lockReason = null;
      state.lastActive = null;
      state.wasRevoked = wasRevoked;
    },
    replicaDeleted(state, { payload: accountId }: PayloadAction<string>) {
      state.orphanedReplicaIds = omitId(state.orphanedReplicaIds, accountId);
    },
    replicaRetained(state, { payload: accountId }: PayloadAction<string>) {
      state.orphanedReplicaIds = omitId(state.orphanedReplicaIds, accountId);
      state.retainedReplicaIds.push(accountId);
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
  extraReducers(builder) {
    builder.addCase(accountDeleted, (state, { payload: accountId }) => {
      state.retainedReplicaIds = omitId(state.retainedReplicaIds, accountId);
    });
  },
});

export const {
  signedIn,
  signedOut,
  replicaDeleted,
  replicaRetained,
  accountLoaded,
  walletBalanceLoaded,
  activityRecorded,
  sessionExpired,
  sessionUnlocked,
} = sessionSlice.actions;
