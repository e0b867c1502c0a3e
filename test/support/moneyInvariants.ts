import type { Database } from '@server/db/database';
import { findWalletMismatches } from '@server/wallet/audit';

const JOURNAL_MISMATCH_QUERY = `
  select reference, status, coalesce(sum(journal.amount), 0) as journal_sum
  from transactions left join wallet_journal journal on journal.transaction_id = transactions.id
  group by transactions.id
  having (count(journal.id), coalesce(sum(journal.amount), 0)) <> (
    case when status = 'refunded' then 2 when kind = 'topup' and status <> 'success' then 0 else 1 end,
    case
      when kind = 'topup' and status = 'success' then transactions.amount
      when kind <> 'topup' and status in ('pending', 'success') then -(transactions.amount + fee)
      else 0
    end
  )`;

/** Wallets that differ from their journal, and payments whose journal entries contradict them. */
export async function findMoneyViolations({ executor, pool }: Database) {
  return [
    ...(await findWalletMismatches(executor)),
    ...(await pool.query(JOURNAL_MISMATCH_QUERY)).rows,
  ];
}
