import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type ClockReading, hasLockTimedOut } from '@/security/lockTimeout';
import type { User } from '@domain/contracts/accounts';
import type { Poisha } from '@domain/money';

export type LockReason = 'inactivity' | 'expiry';

/** Persisted to AsyncStorage, so it must never hold the token or any other secret. */
export interface SessionState {
  /** The last account that the server returned. Null when signed out. */
  account: User | null;
  lockReason: LockReason | null;
  lastActive: ClockReading | null;
  /** True if the server, and not the user, ended the last session. */
  wasRevoked: boolean;
}

const initialState: SessionState = {
  account: null,
  lockReason: null,
  lastActive: null,
  wasRevoked: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<User>) => ({
      ...initialState,
      account: action.payload,
    }),
    signedOut: (_state, action: PayloadAction<{ wasRevoked: boolean }>) => ({
      ...initialState,
      ...action.payload,
    }),
    accountLoaded(state, action: PayloadAction<User>) {
      // A reply can arrive after its account has signed out.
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
  accountLoaded,
  walletBalanceLoaded,
  activityRecorded,
  sessionExpired,
  sessionUnlocked,
} = sessionSlice.actions;
