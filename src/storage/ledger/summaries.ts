/**
 * Everything derived from the entries: balances, daily totals and unpaid credits. Screens read
 * these and never scan the ledger. A restore appends entries with no index or trigger in place and
 * derives it all once at the end, which is several times faster than row by row.
 */
import { type LedgerExecutor, runStatements } from './executor';

const SUM_CUSTOMER_ENTRIES = `update customers
  set has_stale_dues = 1, (balance, entry_count, last_entry_at) = (
    select coalesce(sum(iif(type = 'credit', amount, -amount)), 0), count(*), max(created_at)
    from entries where customer_id = customers.id
  )`;

const SUM_DAILY_TOTALS = `insert into daily_totals
  select date, sum(iif(type = 'credit', amount, 0)), sum(iif(type = 'payment', amount, 0)), count(*)
  from entries group by date`;

/** The trigger statements that add the `new` row to the summaries or subtract the `old` one. */
function buildAdjustment(row: 'new' | 'old'): string {
  const sign = row === 'new' ? 1 : -1;
  const credit = `iif(${row}.type = 'credit', ${sign} * ${row}.amount, 0)`;
  const payment = `iif(${row}.type = 'payment', ${sign} * ${row}.amount, 0)`;
  return `
    update customers
    set balance = balance + ${credit} - ${payment},
      entry_count = entry_count + ${sign},
      has_stale_dues = 1
    where id = ${row}.customer_id;
    insert into daily_totals values (${row}.date, ${credit}, ${payment}, ${sign})
    on conflict do update
    set credit = credit + excluded.credit,
      payment = payment + excluded.payment,
      entry_count = entry_count + excluded.entry_count;`;
}

const PARTIAL_INDEXES = [
  `create index entries_transaction_index on entries (transaction_id)
    where transaction_id is not null`,
  'create index customers_stale_index on customers (id) where has_stale_dues',
];

const FULL_INDEXES = [
  'create unique index entries_id_index on entries (id)',
  'create index entries_date_index on entries (date, created_at, id, type, amount)',
];

const TRIGGERS = [
  `create trigger entry_inserted after insert on entries begin
    ${buildAdjustment('new')}
    update customers set last_entry_at = new.created_at
    where id = new.customer_id and (last_entry_at is null or last_entry_at < new.created_at);
  end`,
  `create trigger entry_updated after update on entries begin
    ${buildAdjustment('old')}
    ${buildAdjustment('new')}
  end`,
  `create trigger entry_deleted after delete on entries begin
    ${buildAdjustment('old')}
    delete from daily_totals where date = old.date and entry_count = 0;
    update customers
    set last_entry_at = (select max(created_at) from entries where customer_id = customers.id)
    where id = old.customer_id and last_entry_at = old.created_at;
  end`,
  // Queued entries can precede their customer, as when a rejected customer is saved again.
  `create trigger customer_inserted after insert on customers begin
    ${SUM_CUSTOMER_ENTRIES} where id = new.id;
  end`,
  `create trigger customer_deleted after delete on customers begin
    delete from unpaid_credits where customer_id = old.id;
  end`,
];

// A due consists of the newest credits, so both scans run backwards and stop when it is covered.
const REFRESH_STALE_DUES = [
  `update customers set
    last_payment_date = (
      select date from entries where customer_id = customers.id and type = 'payment'
      order by date desc limit 1
    ),
    oldest_unpaid_date = iif(balance <= 0, null, (
      select date from (
        select date, sum(amount) over (order by date desc rows unbounded preceding) as covered
        from entries where customer_id = customers.id and type = 'credit'
      ) where covered >= customers.balance limit 1
    ))
  where has_stale_dues`,
  'delete from unpaid_credits where customer_id in (select id from customers where has_stale_dues)',
  `insert into unpaid_credits
  select customer_id, date, iif(date > oldest_unpaid_date, sum(amount), balance - (
    select coalesce(sum(amount), 0) from entries
    where customer_id = customers.id and type = 'credit' and date > oldest_unpaid_date
  ))
  from customers cross join entries on customer_id = customers.id and date >= oldest_unpaid_date
  where has_stale_dues and type = 'credit'
  group by customers.id, date`,
  'update customers set has_stale_dues = 0 where has_stale_dues',
];

/** Recomputes the unpaid credits of the customers whose entries changed. */
export function refreshStaleDues(executor: LedgerExecutor): Promise<void> {
  return runStatements(executor, REFRESH_STALE_DUES);
}

/** Runs once, when the restore is complete. */
export function buildSummaries(executor: LedgerExecutor): Promise<void> {
  // The full indexes come after the other scans, because they push the table out of the page cache.
  return runStatements(executor, [
    ...PARTIAL_INDEXES,
    SUM_CUSTOMER_ENTRIES,
    ...REFRESH_STALE_DUES,
    ...FULL_INDEXES,
    SUM_DAILY_TOTALS,
    ...TRIGGERS,
  ]);
}
