const INITIAL_SCHEMA = [
  `create table customers (
    id text primary key,
    name text not null,
    phone text,
    note text,
    promised_date text,
    updated_at integer not null,
    name_key text not null,
    search_key text not null,
    sound_keys text not null,
    server_balance integer not null default 0,
    balance integer not null default 0,
    entry_count integer not null default 0,
    last_entry_at integer,
    last_payment_date text,
    oldest_unpaid_date text,
    has_stale_dues integer not null default 0
  ) strict`,
  // The key is the timeline's order, which is also the order in which a restore appends rows.
  `create table entries (
    customer_id text not null,
    date text not null,
    created_at integer not null,
    id text not null,
    type text not null,
    amount integer not null,
    note text,
    transaction_id text,
    updated_at integer not null,
    primary key (customer_id, date, created_at, id)
  ) strict, without rowid`,
  `create table daily_totals (
    date text primary key,
    credit integer not null,
    payment integer not null,
    entry_count integer not null
  ) strict, without rowid`,
  `create table unpaid_credits (
    customer_id text not null,
    date text not null,
    amount integer not null,
    primary key (customer_id, date)
  ) strict, without rowid`,
  'create table tombstones (id text primary key, change text not null) strict',
  'create table cached_values (key text primary key, value text not null) strict',
  `create table sync_state (
    cursor text,
    is_restoring integer not null default 1,
    restored_count integer not null default 0,
    total_count integer not null default 0,
    clock_offset_ms integer not null default 0,
    resend_position text,
    has_unconfirmed_rows integer not null default 0,
    rejected_changes text not null default '[]',
    last_acknowledged_change_key text
  ) strict`,
  'insert into sync_state default values',
];

const LOOSE_SOUND_KEYS = [
  `alter table customers add column loose_sound_keys text not null default ''`,
];

const CUSTOMER_DOWNLOAD_FLAG = [
  'alter table sync_state add column has_downloaded_customers integer not null default 0',
  'update sync_state set has_downloaded_customers = cursor is not null',
];

/** The statements of each schema version. SQLite's `user_version` counts the applied ones. */
export const MIGRATIONS = [INITIAL_SCHEMA, LOOSE_SOUND_KEYS, CUSTOMER_DOWNLOAD_FLAG];
