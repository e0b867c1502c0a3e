import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CustomerRecord, EntryRecord, RejectionCode } from '@domain/contracts/ledger';
import type { Poisha } from '@domain/money';
import { accountDeleted } from './sessionSlice';

export type LedgerChange =
  | {
      kind: 'customer';
      record: CustomerRecord & { seenBalance?: Poisha };
      /** Set if this version replaced another. */
      isEdit?: boolean;
    }
  | {
      kind: 'entry';
      record: EntryRecord;
      /** The signed amount of the version that this one replaced. */
      replacedAmount?: Poisha;
    };

export type RejectedChange = LedgerChange & { code: RejectionCode };

export interface AccountQueue {
  /** Every unconfirmed version, oldest first. */
  pending: LedgerChange[];
  /** "Needs attention": at most one change per record. */
  rejected: RejectedChange[];
}

export interface LedgerQueueState {
  accounts: Partial<Record<string, AccountQueue>>;
}

type AccountAction<Payload> = PayloadAction<Payload & { accountId: string }>;

export const EMPTY_QUEUE: AccountQueue = { pending: [], rejected: [] };

const initialState: LedgerQueueState = { accounts: {} };

export function getRecordIds(changes: readonly LedgerChange[]): string[] {
  return changes.map(({ record }) => record.id);
}

export function splitChangesByKind(changes: readonly LedgerChange[]) {
  return {
    customers: changes.flatMap((change) => (change.kind === 'customer' ? [change.record] : [])),
    entries: changes.flatMap((change) => (change.kind === 'entry' ? [change.record] : [])),
  };
}

function omitRecords(changes: RejectedChange[], recordIds: string[]): RejectedChange[] {
  const omittedIds = new Set(recordIds);
  return changes.filter(({ record }) => !omittedIds.has(record.id));
}

/** Keeps one rejection per record: the one in `added`, if both lists have it. */
export function mergeRejections(
  existing: RejectedChange[],
  added: RejectedChange[]
): RejectedChange[] {
  return [...omitRecords(existing, getRecordIds(added)), ...added];
}

export const ledgerQueueSlice = createSlice({
  name: 'ledgerQueue',
  initialState,
  reducers: {
    /** Appends `changes` and removes the rejected changes that they resolve, in one write. */
    changesQueued(
      state,
      { payload }: AccountAction<{ changes: LedgerChange[]; resolvedIds: string[] }>
    ) {
      const queue = (state.accounts[payload.accountId] ??= { pending: [], rejected: [] });
      queue.pending.push(...payload.changes);
      queue.rejected = omitRecords(queue.rejected, payload.resolvedIds);
    },

    /** Removes the `sentCount` oldest pending changes and keeps those that were rejected. */
    changesAcknowledged(
      state,
      { payload }: AccountAction<{ sentCount: number; rejected: RejectedChange[] }>
    ) {
      const queue = (state.accounts[payload.accountId] ??= { pending: [], rejected: [] });
      queue.pending = queue.pending.slice(payload.sentCount);
      queue.rejected = mergeRejections(queue.rejected, payload.rejected);
    },

    queueRolledBack(state, { payload }: AccountAction<{ queue: AccountQueue }>) {
      state.accounts[payload.accountId] = payload.queue;
    },
  },
  extraReducers(builder) {
    builder.addCase(accountDeleted, (state, { payload: accountId }) => {
      const otherQueues = Object.entries(state.accounts).filter(([id]) => id !== accountId);
      state.accounts = Object.fromEntries(otherQueues);
    });
  },
});
