import { expect, it } from 'vitest';
import { getEmptyListCause, getSyncSummary, parseCustomerSort } from './ledgerListViewModel';

it.each([
  [{}, true, 'synced'],
  [{}, false, 'idle'],
  [{ syncErrorCode: 'timeout' as const }, true, 'idle'],
  [{ pendingCount: 2 }, false, 'pending'],
  [{ isRestoring: true }, true, 'restoring'],
  [{ isRestoring: true }, false, 'restorePaused'],
])('summarises the status %j with isOnline %s as %s', (fields, isOnline, expectedSummary) => {
  const status = { pendingCount: 0, isRestoring: false, syncErrorCode: null, rejectedChanges: [] };

  expect(getSyncSummary({ ...status, ...fields }, isOnline)).toBe(expectedSummary);
});

it.each([
  [{}, 'noCustomers'],
  [{ filter: 'due' as const }, 'due'],
  [{ search: 'Jamal', filter: 'due' as const }, 'noMatch'],
  [{ hasDownloadedCustomers: false }, 'downloading'],
  [{ hasDownloadedCustomers: false, hasSyncFailed: true }, 'notDownloaded'],
])('explains an empty list with %j as %s', (fields, expectedCause) => {
  const facts = {
    search: '',
    filter: undefined,
    hasDownloadedCustomers: true,
    hasSyncFailed: false,
  };

  expect(getEmptyListCause({ ...facts, ...fields })).toBe(expectedCause);
});

it('sorts by last activity until a sort is stored', () => {
  expect(parseCustomerSort(null)).toBe('lastActivity');
});
