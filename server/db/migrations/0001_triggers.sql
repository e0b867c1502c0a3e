-- The cached balance changes in the same statement as the journal, so it always equals its sum.
CREATE FUNCTION apply_journal_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.type = 'refund' THEN
    PERFORM FROM wallet_journal
    WHERE transaction_id = NEW.transaction_id AND type = 'debit'
      AND (user_id, amount) IS NOT DISTINCT FROM (NEW.user_id, -NEW.amount);
    IF NOT FOUND THEN
      RAISE check_violation USING MESSAGE = 'A refund must equal the debit of its transaction_id';
    END IF;
  END IF;
  UPDATE wallets SET balance = balance + NEW.amount WHERE user_id = NEW.user_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER apply_journal_entry AFTER INSERT ON wallet_journal
FOR EACH ROW EXECUTE FUNCTION apply_journal_entry();
--> statement-breakpoint
CREATE FUNCTION reject_journal_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE restrict_violation USING MESSAGE = 'wallet_journal is append-only';
END $$;
--> statement-breakpoint
CREATE TRIGGER reject_journal_change BEFORE UPDATE OR DELETE OR TRUNCATE ON wallet_journal
FOR EACH STATEMENT EXECUTE FUNCTION reject_journal_change();
--> statement-breakpoint
-- Adds a settled transaction to its day's and month's totals (delta 1), or removes it (delta -1).
CREATE FUNCTION adjust_transaction_totals(payment transactions, delta integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO transaction_totals AS totals
    (user_id, period, period_start, kind, status, operator_or_biller, transaction_count, total_charge)
  SELECT
    payment.user_id, period,
    date_trunc(period::text, payment.created_at AT TIME ZONE INTERVAL '6 hours')::date,
    payment.kind, payment.status, coalesce(payment.operator_or_biller, ''),
    delta, delta * (payment.amount + payment.fee)
  FROM unnest('{day,month}'::totals_period[]) AS period
  ON CONFLICT ON CONSTRAINT transaction_totals_pkey DO UPDATE SET
    transaction_count = totals.transaction_count + excluded.transaction_count,
    total_charge = totals.total_charge + excluded.total_charge;
END $$;
--> statement-breakpoint
CREATE FUNCTION update_transaction_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- OLD is null in an insert and NEW in a delete, which skips that branch.
  IF OLD.status NOT IN ('initiated', 'pending') THEN
    PERFORM adjust_transaction_totals(OLD, -1);
  END IF;
  IF NEW.status NOT IN ('initiated', 'pending') THEN
    PERFORM adjust_transaction_totals(NEW, 1);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER update_transaction_totals
AFTER INSERT OR DELETE OR UPDATE OF status, operator_or_biller, amount, fee, created_at ON transactions
FOR EACH ROW EXECUTE FUNCTION update_transaction_totals();
--> statement-breakpoint
-- Both extensions ship with PostgreSQL and are trusted: the database's owner can create them.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gin;
--> statement-breakpoint
-- Every search scans the pending list, so it is kept small (kB).
CREATE INDEX transactions_search ON transactions USING gin (user_id, search_text gin_trgm_ops)
WITH (gin_pending_list_limit = 256);
--> statement-breakpoint
-- A frequent search key is read in time order and a rare one through the trigram index. With the
-- default 100 samples, the planner takes a key that matches 2% of the rows for a rare one.
ALTER TABLE transactions ALTER COLUMN search_text SET STATISTICS 1000;
