import { convertTakaToPoisha, toPoisha } from '../money';

export const MIN_ENTRY_AMOUNT = toPoisha(1);
export const MAX_ENTRY_AMOUNT = convertTakaToPoisha(10_000_000);

export const MAX_CHANGES_PER_SYNC = 500;
export const MAX_CUSTOMERS_PER_ACCOUNT = 20_000;
export const MAX_ENTRIES_PER_ACCOUNT = 1_000_000;
