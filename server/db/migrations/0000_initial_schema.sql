CREATE TYPE "public"."activity_event_type" AS ENUM('signIn', 'newDevice', 'passwordChanged', 'pinChanged', 'deletionRequested');--> statement-breakpoint
CREATE TYPE "public"."attempt_scope" AS ENUM('signInPassword', 'sessionPassword', 'pin');--> statement-breakpoint
CREATE TYPE "public"."challenge_purpose" AS ENUM('register', 'signIn', 'passwordReset');--> statement-breakpoint
CREATE TYPE "public"."deletion_status" AS ENUM('open', 'done', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('en', 'bn');--> statement-breakpoint
CREATE TYPE "public"."bill_account_format" AS ENUM('digits', 'alphanumeric', 'username');--> statement-breakpoint
CREATE TYPE "public"."bill_category" AS ENUM('electricity', 'gas', 'water', 'internet');--> statement-breakpoint
CREATE TYPE "public"."totals_period" AS ENUM('day', 'month');--> statement-breakpoint
CREATE TYPE "public"."transaction_kind" AS ENUM('recharge', 'bill', 'topup');--> statement-breakpoint
CREATE TYPE "public"."transaction_status" AS ENUM('initiated', 'pending', 'success', 'failed', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."journal_entry_type" AS ENUM('topup', 'debit', 'refund', 'payout');--> statement-breakpoint
CREATE TABLE "activity_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "activity_event_type" NOT NULL,
	"device_id" uuid NOT NULL,
	"device_label" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"purpose" "challenge_purpose" NOT NULL,
	"phone" text NOT NULL,
	"language" "language" NOT NULL,
	"registration" jsonb,
	"device_key_hash" text NOT NULL,
	"device_label" text NOT NULL,
	"code_hash" text NOT NULL,
	"code_sent_at" timestamp (3) with time zone NOT NULL,
	"resend_count" integer DEFAULT 0 NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"reset_token_hash" text
);
--> statement-breakpoint
CREATE TABLE "credential_attempts" (
	"user_id" uuid NOT NULL,
	"scope" "attempt_scope" NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"last_attempt_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "credential_attempts_pkey" PRIMARY KEY("user_id","scope")
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"status" "deletion_status" DEFAULT 'open' NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"label" text NOT NULL,
	"push_token" text,
	"trusted" boolean DEFAULT false NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pepper_fingerprint" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"name" text NOT NULL,
	"language" "language" NOT NULL,
	"shop_name" text,
	"payment_instructions" text,
	"password_hash" text NOT NULL,
	"password_changed_at" timestamp (3) with time zone NOT NULL,
	"pin_hash" text,
	"pin_changed_at" timestamp (3) with time zone,
	"status" text GENERATED ALWAYS AS (case when frozen_at is not null then 'locked' when deletion_requested_at is not null then 'deletionRequested' else 'active' end) STORED NOT NULL,
	"frozen_at" timestamp (3) with time zone,
	"deletion_requested_at" timestamp (3) with time zone,
	"payments_held_until" timestamp (3) with time zone,
	"reset_allowed_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "billers" (
	"code" text PRIMARY KEY NOT NULL,
	"localized_name" jsonb NOT NULL,
	"min_amount" numeric(14, 2) NOT NULL,
	"max_amount" numeric(14, 2) NOT NULL,
	"fee" numeric(14, 2) DEFAULT 0 NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"sort_order" integer DEFAULT 0 NOT NULL,
	"category" "bill_category" NOT NULL,
	"fetch_supported" boolean DEFAULT false NOT NULL,
	"prepaid" boolean DEFAULT false NOT NULL,
	"month_required" boolean DEFAULT false NOT NULL,
	"account_label" jsonb NOT NULL,
	"account_hint" jsonb NOT NULL,
	"account_format" "bill_account_format" NOT NULL,
	"account_pattern" text NOT NULL,
	CONSTRAINT "billers_valid" CHECK (code ~ '^[A-Za-z0-9_-]{1,40}$' and localized_name ?& array['en', 'bn'] and min_amount > 0 and max_amount >= min_amount and fee >= 0)
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"code" text PRIMARY KEY NOT NULL,
	"localized_name" jsonb NOT NULL,
	"min_amount" numeric(14, 2) NOT NULL,
	"max_amount" numeric(14, 2) NOT NULL,
	"fee" numeric(14, 2) DEFAULT 0 NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"sort_order" integer DEFAULT 0 NOT NULL,
	"prefixes" text[] NOT NULL,
	CONSTRAINT "operators_valid" CHECK (code ~ '^[A-Za-z0-9_-]{1,40}$' and localized_name ?& array['en', 'bn'] and min_amount > 0 and max_amount >= min_amount and fee >= 0)
);
--> statement-breakpoint
CREATE TABLE "change_events" (
	"user_id" uuid NOT NULL,
	"topics" text[] NOT NULL,
	"source_device_id" uuid,
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transaction_totals" (
	"user_id" uuid NOT NULL,
	"period" "totals_period" NOT NULL,
	"period_start" date NOT NULL,
	"kind" "transaction_kind" NOT NULL,
	"status" "transaction_status" NOT NULL,
	"operator_or_biller" text NOT NULL,
	"transaction_count" integer NOT NULL,
	"total_charge" numeric(14, 2) NOT NULL,
	CONSTRAINT "transaction_totals_pkey" PRIMARY KEY("user_id","period","period_start","kind","status","operator_or_biller")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"expiry_times" timestamp (3) with time zone[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_counters" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"epoch" text DEFAULT left(gen_random_uuid()::text, 8) NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"customer_count" integer DEFAULT 0 NOT NULL,
	"entry_count" integer DEFAULT 0 NOT NULL,
	"erased" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_credit_sales" (
	"owner_id" uuid NOT NULL,
	"transaction_id" uuid NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"refunded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "ledger_credit_sales_owner_id_transaction_id_pk" PRIMARY KEY("owner_id","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "ledger_customers" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"note" text,
	"promised_date" date,
	"balance" numeric(16, 2) NOT NULL,
	"entry_count" integer NOT NULL,
	"last_entry_at" timestamp (3) with time zone,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "ledger_customers_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"type" text NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"date" date NOT NULL,
	"note" text,
	"transaction_id" uuid,
	"deleted" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "ledger_entries_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "ledger_entries_amount_check" CHECK ("ledger_entries"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "ledger_timestamp_corrections" (
	"owner_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"corrected_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_timestamp_corrections_owner_id_record_id_sent_at_pk" PRIMARY KEY("owner_id","record_id","sent_at")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"transaction_id" uuid,
	"read" boolean DEFAULT false NOT NULL,
	"push_pending" boolean DEFAULT false NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payees" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"target" text NOT NULL,
	"operator_or_biller" text NOT NULL,
	"nickname" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"reference" text NOT NULL,
	"kind" "transaction_kind" NOT NULL,
	"target" text NOT NULL,
	"operator_or_biller" text,
	"operator_or_biller_name" jsonb,
	"amount" numeric(14, 2) NOT NULL,
	"fee" numeric(14, 2) DEFAULT 0 NOT NULL,
	"status" "transaction_status" NOT NULL,
	"timeline" jsonb NOT NULL,
	"provider_ref" text,
	"failure_reason" text,
	"bill_category" text,
	"bill_number" text,
	"bill_month" text,
	"bill_account_name" text,
	"meter_tokens" text[] DEFAULT '{}' NOT NULL,
	"customer_id" uuid,
	"service_charge" numeric(14, 2) DEFAULT 0 NOT NULL,
	"checkout_session_id" text,
	"checkout_url" text,
	"next_check_at" timestamp (3) with time zone,
	"refreshed_at" timestamp (3) with time zone,
	"support_reason" text,
	"sent_to_support_at" timestamp (3) with time zone,
	"search_text" text GENERATED ALWAYS AS (upper(regexp_replace(target || ' ' || reference || ' ' || coalesce(provider_ref, ''), '[^A-Za-z0-9 ]', '', 'g'))) STORED,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "transactions_reference_unique" UNIQUE("reference"),
	CONSTRAINT "transactions_idempotency_key" UNIQUE("idempotency_key","user_id"),
	CONSTRAINT "transactions_amounts" CHECK ("transactions"."amount" > 0 and "transactions"."fee" >= 0)
);
--> statement-breakpoint
CREATE TABLE "voided_idempotency_keys" (
	"user_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"voided_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "voided_idempotency_keys_user_id_idempotency_key_pk" PRIMARY KEY("user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "support_audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "support_audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"operator" text NOT NULL,
	"command" text NOT NULL,
	"user_id" uuid,
	"details" jsonb,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallet_journal" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "wallet_journal_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"transaction_id" uuid,
	"type" "journal_entry_type" NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wallet_journal_once_per_transaction" UNIQUE("transaction_id","type"),
	CONSTRAINT "wallet_journal_sign" CHECK (case when "wallet_journal"."type" in ('topup', 'refund') then "wallet_journal"."amount" > 0 else "wallet_journal"."amount" < 0 end),
	CONSTRAINT "wallet_journal_transaction_required" CHECK (("wallet_journal"."type" = 'payout') = ("wallet_journal"."transaction_id" is null))
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"balance" numeric(14, 2) DEFAULT 0 NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "wallets_balance_not_negative" CHECK ("wallets"."balance" >= 0)
);
--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credential_attempts" ADD CONSTRAINT "credential_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_counters" ADD CONSTRAINT "ledger_counters_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_credit_sales" ADD CONSTRAINT "ledger_credit_sales_owner_id_ledger_counters_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."ledger_counters"("owner_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_customers" ADD CONSTRAINT "ledger_customers_owner_id_ledger_counters_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."ledger_counters"("owner_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_customer_fk" FOREIGN KEY ("owner_id","customer_id") REFERENCES "public"."ledger_customers"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_timestamp_corrections" ADD CONSTRAINT "ledger_timestamp_corrections_owner_id_ledger_counters_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."ledger_counters"("owner_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payees" ADD CONSTRAINT "payees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_user_id_wallets_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."wallets"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voided_idempotency_keys" ADD CONSTRAINT "voided_idempotency_keys_user_id_wallets_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."wallets"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_audit_log" ADD CONSTRAINT "support_audit_log_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_journal" ADD CONSTRAINT "wallet_journal_user_id_wallets_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."wallets"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_events_page_index" ON "activity_events" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "challenges_phone_index" ON "challenges" USING btree ("phone");--> statement-breakpoint
CREATE UNIQUE INDEX "challenges_reset_token_index" ON "challenges" USING btree ("reset_token_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "deletion_requests_open_index" ON "deletion_requests" USING btree ("user_id") WHERE status = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "devices_key_index" ON "devices" USING btree ("user_id","key_hash");--> statement-breakpoint
CREATE INDEX "devices_push_token_index" ON "devices" USING btree ("push_token") WHERE push_token is not null;--> statement-breakpoint
CREATE INDEX "sessions_device_index" ON "sessions" USING btree ("device_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_phone_index" ON "users" USING btree ("phone") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "change_events_poll_index" ON "change_events" USING btree ("user_id","xid");--> statement-breakpoint
CREATE INDEX "ledger_customers_version_index" ON "ledger_customers" USING btree ("owner_id","version") WHERE "ledger_customers"."version" > 0;--> statement-breakpoint
CREATE INDEX "ledger_entries_version_index" ON "ledger_entries" USING btree ("owner_id","version") WHERE "ledger_entries"."version" > 0;--> statement-breakpoint
CREATE INDEX "ledger_entries_timeline_index" ON "ledger_entries" USING btree ("owner_id","customer_id","date","created_at","id") WHERE not "ledger_entries"."deleted";--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_transaction_index" ON "ledger_entries" USING btree ("transaction_id","owner_id") WHERE "ledger_entries"."transaction_id" is not null and not "ledger_entries"."deleted";--> statement-breakpoint
CREATE INDEX "notifications_page_index" ON "notifications" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id","at") WHERE not read;--> statement-breakpoint
CREATE INDEX "notifications_push_index" ON "notifications" USING btree ("at") WHERE push_pending;--> statement-breakpoint
CREATE INDEX "payees_by_user" ON "payees" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "transactions_bill_paid_once" ON "transactions" USING btree ("operator_or_biller","target","bill_number") WHERE bill_number is not null and status in ('pending', 'success');--> statement-breakpoint
CREATE INDEX "transactions_by_time" ON "transactions" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "transactions_by_kind" ON "transactions" USING btree ("user_id","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "transactions_by_status" ON "transactions" USING btree ("user_id","status","created_at","id","kind");--> statement-breakpoint
CREATE INDEX "transactions_by_operator_or_biller" ON "transactions" USING btree ("user_id","operator_or_biller","created_at","id");--> statement-breakpoint
CREATE INDEX "transactions_by_target" ON "transactions" USING btree ("target","user_id","created_at");--> statement-breakpoint
CREATE INDEX "transactions_next_check" ON "transactions" USING btree ("next_check_at") WHERE "transactions"."next_check_at" is not null;--> statement-breakpoint
CREATE INDEX "transactions_with_support" ON "transactions" USING btree ("sent_to_support_at") WHERE "transactions"."sent_to_support_at" is not null;--> statement-breakpoint
CREATE INDEX "support_audit_log_user_index" ON "support_audit_log" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "wallet_journal_user" ON "wallet_journal" USING btree ("user_id");--> statement-breakpoint
CREATE VIEW "public"."stuck_payments" AS (select "transactions"."reference", "transactions"."support_reason", "transactions"."sent_to_support_at", "transactions"."kind", "transactions"."status", "transactions"."target", "transactions"."operator_or_biller", "transactions"."amount", "transactions"."fee", "transactions"."provider_ref", "transactions"."created_at", "users"."phone" as "account_phone" from "transactions" inner join "users" on "users"."id" = "transactions"."user_id" where "transactions"."sent_to_support_at" is not null order by "transactions"."sent_to_support_at");--> statement-breakpoint
CREATE VIEW "public"."open_deletion_requests" AS (select "users"."phone", "users"."name", "wallets"."balance" as "balance", "deletion_requests"."at" as "requested_at", "deletion_requests"."at" + interval '30 days' as "deadline" from "deletion_requests" inner join "users" on "users"."id" = "deletion_requests"."user_id" inner join "wallets" on "wallets"."user_id" = "deletion_requests"."user_id" where "deletion_requests"."status" = 'open' order by "deletion_requests"."at");