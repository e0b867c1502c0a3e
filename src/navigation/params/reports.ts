import type { EntryType } from '@domain/contracts/ledger';
import type { DateRange } from '@domain/dates';
import type { DueAge } from '@domain/ledger/dueGroups';

export type ReportsTabParams = {
  Reports: undefined;
};

export type ReportsStackParams = {
  DayBook: { range: DateRange; type?: EntryType };
  Dues: { age?: DueAge } | undefined;
  Collect: undefined;
  Statement: { customerId: string };
  Export: undefined;
};
