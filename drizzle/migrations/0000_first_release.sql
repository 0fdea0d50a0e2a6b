CREATE SEQUENCE "public"."variable_symbol_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1000001 CACHE 1;--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_codes_email_purpose_pk" PRIMARY KEY("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"used_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_confirmed_at" timestamp (3) with time zone,
	"password_hash" text,
	"full_name" text NOT NULL,
	"birth_date" date,
	"phone" text,
	"address" jsonb,
	"role" text DEFAULT 'client' NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "cashback_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"source_type" text NOT NULL,
	"source_id" uuid NOT NULL,
	"title" jsonb NOT NULL,
	"amount_czk" integer NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"ordered_on" date NOT NULL,
	"paid_on" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cashback_entries_sourceId_unique" UNIQUE("source_id")
);
--> statement-breakpoint
CREATE TABLE "cashback_payout_items" (
	"entry_id" uuid NOT NULL,
	"payout_symbol" bigint NOT NULL,
	"is_deduction" boolean NOT NULL,
	CONSTRAINT "cashback_payout_items_entry_id_payout_symbol_pk" PRIMARY KEY("entry_id","payout_symbol")
);
--> statement-breakpoint
CREATE TABLE "consultation_messages" (
	"consultation_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender" text NOT NULL,
	"adviser_id" uuid,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "consultation_messages_consultation_id_sequence_pk" PRIMARY KEY("consultation_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "consultations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"context" text,
	"prefer_phone" boolean DEFAULT false NOT NULL,
	"phone" text,
	"call_time" text DEFAULT 'any' NOT NULL,
	"source_item_id" uuid,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"read_sequence" integer DEFAULT 0 NOT NULL,
	"mailed_sequence" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "consultations_source_item_id_unique" UNIQUE("source_item_id")
);
--> statement-breakpoint
CREATE TABLE "contract_files" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"contract_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"content_hash" text NOT NULL,
	"page_count" integer NOT NULL,
	"state" text NOT NULL,
	CONSTRAINT "contract_files_contractId_position_unique" UNIQUE("contract_id","position")
);
--> statement-breakpoint
CREATE TABLE "contract_pages" (
	"contract_id" uuid NOT NULL,
	"page_number" integer NOT NULL,
	"file_id" uuid NOT NULL,
	"index_in_file" integer NOT NULL,
	"words" jsonb NOT NULL,
	"is_recognized" boolean DEFAULT false NOT NULL,
	"preview" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"aspect_ratio" real NOT NULL,
	CONSTRAINT "contract_pages_contract_id_page_number_pk" PRIMARY KEY("contract_id","page_number")
);
--> statement-breakpoint
CREATE TABLE "contracts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"details" jsonb NOT NULL,
	"sources" jsonb NOT NULL,
	"locked_fields" text[] NOT NULL,
	"is_confirmed" boolean DEFAULT false NOT NULL,
	"inspector_status" text DEFAULT 'none' NOT NULL,
	"failure_cause" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"file_names" text[] DEFAULT '{}' NOT NULL,
	"page_count" integer DEFAULT 0 NOT NULL,
	"policy_id" uuid,
	"mortgage_case_id" uuid,
	"rating_answers" jsonb,
	"recheck_on" date,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inspection_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contract_id" uuid NOT NULL,
	"findings" jsonb NOT NULL,
	"offers" jsonb NOT NULL,
	"savings_per_year" integer NOT NULL,
	"offer_start_date" date,
	"result_hash" text NOT NULL,
	"published_at" timestamp (3) with time zone,
	CONSTRAINT "inspection_reports_contractId_unique" UNIQUE("contract_id")
);
--> statement-breakpoint
CREATE TABLE "retrieval_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"contract_number" text,
	"consent_signed_at" timestamp (3) with time zone NOT NULL,
	"consent_file_id" uuid NOT NULL,
	"status" text DEFAULT 'requested' NOT NULL,
	"sent_on" date,
	"failure_reason" text,
	"contract_id" uuid,
	CONSTRAINT "retrieval_requests_consentFileId_unique" UNIQUE("consent_file_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"media_type" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"route" text NOT NULL,
	"key" text NOT NULL,
	"input_hash" text NOT NULL,
	"answer" json,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_route_key_pk" PRIMARY KEY("user_id","route","key")
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "outbox_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"thread" text NOT NULL,
	"letter" json NOT NULL,
	"user_id" uuid,
	"drop_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "goal_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "goal_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"goal_id" uuid NOT NULL,
	"date" date NOT NULL,
	"amount_czk" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "goal_snapshots" (
	"goal_id" uuid NOT NULL,
	"date" date NOT NULL,
	"saved_czk" bigint NOT NULL,
	CONSTRAINT "goal_snapshots_goal_id_date_pk" PRIMARY KEY("goal_id","date")
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"idea" text,
	"status" text NOT NULL,
	"target_czk" integer NOT NULL,
	"target_date" date NOT NULL,
	"recorded_czk" integer NOT NULL,
	"account_id" uuid,
	"account_share_percent" integer NOT NULL,
	"monthly_plan_czk" integer NOT NULL,
	"plan_start_date" date NOT NULL,
	"plan_start_czk" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "goals_recorded_not_negative" CHECK (recorded_czk >= 0)
);
--> statement-breakpoint
CREATE TABLE "assets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"label" text,
	"value_czk" integer,
	"owned" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "financial_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"age" integer NOT NULL,
	"age_on" date NOT NULL,
	"household_size" integer NOT NULL,
	"dependants" integer NOT NULL,
	"monthly_income" integer NOT NULL,
	"monthly_expenses" integer NOT NULL,
	"savings" integer NOT NULL,
	"debts" integer NOT NULL,
	"mortgage_debt" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "health_snapshots" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"score" integer NOT NULL,
	"areas" jsonb NOT NULL,
	"risks" text[] NOT NULL,
	CONSTRAINT "health_snapshots_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"quote_id" uuid NOT NULL,
	"card_id" integer NOT NULL,
	"premium" integer NOT NULL,
	"valid_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "policies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "policies_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"category" text NOT NULL,
	"source" text NOT NULL,
	"status" text NOT NULL,
	"provider" text NOT NULL,
	"provider_email" text,
	"plan" text,
	"summary" jsonb,
	"contract_number" text,
	"premium" integer,
	"start_date" date,
	"end_date" date,
	"limits" jsonb NOT NULL,
	"deductibles" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"asset_id" uuid,
	"offer_id" uuid,
	"application" jsonb,
	"cashback_czk" integer DEFAULT 0 NOT NULL,
	"assistance_phone" text,
	"payment" jsonb,
	"file_ids" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_on" date NOT NULL,
	"sent_on" date,
	"concluded_on" date,
	"withdrawal_deadline" date,
	"cover_ends_on" date,
	"cancellation_type" text,
	"status_reason" text,
	CONSTRAINT "policies_offerId_unique" UNIQUE("offer_id")
);
--> statement-breakpoint
CREATE TABLE "policy_consents" (
	"user_id" uuid NOT NULL,
	"policy_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"version" integer NOT NULL,
	"is_granted" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_at" timestamp (3) with time zone,
	CONSTRAINT "policy_consents_policy_id_kind_pk" PRIMARY KEY("policy_id","kind")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "quotes_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"category" text NOT NULL,
	"answers" json NOT NULL,
	"needs" json NOT NULL,
	"risk" json NOT NULL,
	"is_listed" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_cards" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "rate_cards_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"category" text NOT NULL,
	"provider" text NOT NULL,
	"plan" text NOT NULL,
	"valid_from" date NOT NULL,
	"valid_until" date NOT NULL,
	"is_current" boolean DEFAULT true NOT NULL,
	"card" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_movements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"statement_id" integer NOT NULL,
	"booked_on" date NOT NULL,
	"fingerprint" text NOT NULL,
	"occurrence" integer NOT NULL,
	"kind" text NOT NULL,
	"amount_haler" bigint NOT NULL,
	"variable_symbol" text,
	"counterparty_iban" text,
	"counterparty_name" text,
	"account_id" uuid,
	"is_reversed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "bank_movements_bookedOn_fingerprint_occurrence_unique" UNIQUE("booked_on","fingerprint","occurrence")
);
--> statement-breakpoint
CREATE TABLE "bank_statements" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "bank_statements_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"opening_on" date NOT NULL,
	"closing_on" date NOT NULL,
	"opening_haler" bigint NOT NULL,
	"closing_haler" bigint NOT NULL,
	"closing_day_tally" jsonb,
	CONSTRAINT "bank_statements_period_unique" UNIQUE("closing_on","closing_haler","opening_on","opening_haler")
);
--> statement-breakpoint
CREATE TABLE "fund_dividends" (
	"asset_class" text NOT NULL,
	"record_on" date NOT NULL,
	"pay_on" date NOT NULL,
	"amount_per_unit" numeric NOT NULL,
	"is_booked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "fund_dividends_asset_class_record_on_pk" PRIMARY KEY("asset_class","record_on")
);
--> statement-breakpoint
CREATE TABLE "fund_prices" (
	"date" date NOT NULL,
	"asset_class" text NOT NULL,
	"price" numeric NOT NULL,
	CONSTRAINT "fund_prices_date_asset_class_pk" PRIMARY KEY("date","asset_class")
);
--> statement-breakpoint
CREATE TABLE "funds" (
	"asset_class" text PRIMARY KEY NOT NULL,
	"symbol" text NOT NULL,
	"isin" text NOT NULL,
	"name" text NOT NULL,
	"yearly_cost_percent" numeric NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holdings" (
	"account_id" uuid NOT NULL,
	"asset_class" text NOT NULL,
	"units" numeric DEFAULT '0' NOT NULL,
	CONSTRAINT "holdings_account_id_asset_class_pk" PRIMARY KEY("account_id","asset_class"),
	CONSTRAINT "holdings_units_not_negative" CHECK (units >= 0)
);
--> statement-breakpoint
CREATE TABLE "invest_instructions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "invest_instructions_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"instruction" jsonb NOT NULL,
	"instructed_on" date NOT NULL,
	"executed_on" date
);
--> statement-breakpoint
CREATE TABLE "invest_transactions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "invest_transactions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"instruction_id" uuid,
	"type" text NOT NULL,
	"date" date NOT NULL,
	"cash_haler" bigint NOT NULL,
	"asset_class" text,
	"units" numeric,
	"price" numeric
);
--> statement-breakpoint
CREATE TABLE "investment_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"model_id" text NOT NULL,
	"variable_symbol" text NOT NULL,
	"status" text DEFAULT 'opening' NOT NULL,
	"is_closing" boolean DEFAULT false NOT NULL,
	"cash_haler" bigint DEFAULT 0 NOT NULL,
	"deposited_haler" bigint DEFAULT 0 NOT NULL,
	"withdrawn_haler" bigint DEFAULT 0 NOT NULL,
	"recurring_czk" integer,
	"recurring_due_on" date,
	"drift_checked_on" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "investment_accounts_variableSymbol_unique" UNIQUE("variable_symbol"),
	CONSTRAINT "investment_accounts_cash_not_negative" CHECK (cash_haler >= 0)
);
--> statement-breakpoint
CREATE TABLE "portfolio_valuations" (
	"account_id" uuid NOT NULL,
	"week_index" integer NOT NULL,
	"date" date NOT NULL,
	"value_haler" bigint NOT NULL,
	"net_contributions_haler" bigint NOT NULL,
	CONSTRAINT "portfolio_valuations_account_id_week_index_pk" PRIMARY KEY("account_id","week_index")
);
--> statement-breakpoint
CREATE TABLE "risk_assessments" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"answers" jsonb NOT NULL,
	"scored_model_id" text NOT NULL,
	"model_id" text,
	"cap_reasons" text[] NOT NULL,
	"assessed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "investment_plans" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"answers" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lesson_progress" (
	"user_id" uuid NOT NULL,
	"lesson_id" text NOT NULL,
	"step_index" integer NOT NULL,
	"visited_at" timestamp (3) with time zone,
	"read_at" timestamp (3) with time zone,
	"is_bookmarked" boolean NOT NULL,
	"bookmark_changed_at" timestamp (3) with time zone,
	CONSTRAINT "lesson_progress_user_id_lesson_id_pk" PRIMARY KEY("user_id","lesson_id")
);
--> statement-breakpoint
CREATE TABLE "question_results" (
	"user_id" uuid NOT NULL,
	"lesson_id" text NOT NULL,
	"question_id" text NOT NULL,
	"is_correct" boolean NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL,
	"review_stage" integer NOT NULL,
	"due_on" date,
	CONSTRAINT "question_results_user_id_lesson_id_question_id_pk" PRIMARY KEY("user_id","lesson_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "mortgage_cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"done_steps" jsonb NOT NULL,
	"amount" integer,
	"property_value" integer,
	"term_years" integer,
	"fixation_years" integer NOT NULL,
	"purpose" text NOT NULL,
	"energy_class" text,
	"purchase_date" date,
	"income" jsonb,
	"offer" jsonb,
	"documents" jsonb NOT NULL,
	"note" text,
	"submitted_on" date,
	"approved_on" date,
	"closure" jsonb,
	"cashback_czk" integer NOT NULL,
	"refinances_id" uuid,
	"provider" text,
	"rate_pct" numeric(5, 3),
	"fixation_start" date,
	"fixation_end" date,
	"loan_amount" integer,
	"signed_on" date,
	"balance_on" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "application_has_loan" CHECK (kind = 'existing' or num_nulls(amount, property_value, term_years) = 0)
);
--> statement-breakpoint
CREATE TABLE "negotiation_marks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"marks" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "negotiation_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"case_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "negotiation_offers_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"bank" text NOT NULL,
	"is_own_bank" boolean NOT NULL,
	"rate_pct" numeric(4, 2) NOT NULL,
	"fixation_years" integer NOT NULL,
	"upfront_fees_czk" integer NOT NULL,
	"monthly_fees_czk" integer NOT NULL,
	"requires_account" boolean NOT NULL,
	"insurance_monthly_czk" integer NOT NULL,
	"uninsured_rate_pct" numeric(4, 2),
	"valid_until" date,
	"entered_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"topic" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"path" text NOT NULL,
	"show_on" date NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "notifications_userId_key_unique" UNIQUE("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "payout_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"iban" text NOT NULL,
	"held_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payout_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"adviser_id" uuid,
	"created_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"symbol" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "payouts_symbol_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 9000000001 CACHE 1),
	"kind" text NOT NULL,
	"source_id" uuid,
	"user_id" uuid,
	"amount_haler" bigint NOT NULL,
	"iban" text,
	"status" text DEFAULT 'waiting' NOT NULL,
	"run_id" uuid,
	"file_number" integer,
	"due_on" date,
	"debit_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "payouts_amount_positive" CHECK (amount_haler > 0)
);
--> statement-breakpoint
CREATE TABLE "client_reads" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "client_reads_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"adviser_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"work_item_id" uuid NOT NULL,
	"read_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "work_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "work_items_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	"client_id" uuid,
	"title" jsonb NOT NULL,
	"due_on" date NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"adviser_id" uuid,
	"phone" text,
	"parked_until" date,
	"has_update" boolean DEFAULT false NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "work_items_kind_recordId_unique" UNIQUE("kind","record_id")
);
--> statement-breakpoint
CREATE TABLE "work_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"work_item_id" uuid NOT NULL,
	"adviser_id" uuid,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cashback_entries" ADD CONSTRAINT "cashback_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cashback_payout_items" ADD CONSTRAINT "cashback_payout_items_entry_id_cashback_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."cashback_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cashback_payout_items" ADD CONSTRAINT "cashback_payout_items_payout_symbol_payouts_symbol_fk" FOREIGN KEY ("payout_symbol") REFERENCES "public"."payouts"("symbol") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consultation_messages" ADD CONSTRAINT "consultation_messages_consultation_id_consultations_id_fk" FOREIGN KEY ("consultation_id") REFERENCES "public"."consultations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consultation_messages" ADD CONSTRAINT "consultation_messages_adviser_id_users_id_fk" FOREIGN KEY ("adviser_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consultations" ADD CONSTRAINT "consultations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consultations" ADD CONSTRAINT "consultations_source_item_id_work_items_id_fk" FOREIGN KEY ("source_item_id") REFERENCES "public"."work_items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_files" ADD CONSTRAINT "contract_files_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_files" ADD CONSTRAINT "contract_files_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_pages" ADD CONSTRAINT "contract_pages_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_mortgage_case_id_mortgage_cases_id_fk" FOREIGN KEY ("mortgage_case_id") REFERENCES "public"."mortgage_cases"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_reports" ADD CONSTRAINT "inspection_reports_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retrieval_requests" ADD CONSTRAINT "retrieval_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retrieval_requests" ADD CONSTRAINT "retrieval_requests_consent_file_id_files_id_fk" FOREIGN KEY ("consent_file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retrieval_requests" ADD CONSTRAINT "retrieval_requests_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_entries" ADD CONSTRAINT "goal_entries_goal_id_goals_id_fk" FOREIGN KEY ("goal_id") REFERENCES "public"."goals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_snapshots" ADD CONSTRAINT "goal_snapshots_goal_id_goals_id_fk" FOREIGN KEY ("goal_id") REFERENCES "public"."goals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_account_id_investment_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."investment_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "financial_profiles" ADD CONSTRAINT "financial_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_snapshots" ADD CONSTRAINT "health_snapshots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policies" ADD CONSTRAINT "policies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policies" ADD CONSTRAINT "policies_asset_id_assets_id_fk" FOREIGN KEY ("asset_id") REFERENCES "public"."assets"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policies" ADD CONSTRAINT "policies_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policy_consents" ADD CONSTRAINT "policy_consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policy_consents" ADD CONSTRAINT "policy_consents_policy_id_policies_id_fk" FOREIGN KEY ("policy_id") REFERENCES "public"."policies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_movements" ADD CONSTRAINT "bank_movements_statement_id_bank_statements_id_fk" FOREIGN KEY ("statement_id") REFERENCES "public"."bank_statements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_movements" ADD CONSTRAINT "bank_movements_account_id_investment_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."investment_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fund_dividends" ADD CONSTRAINT "fund_dividends_asset_class_funds_asset_class_fk" FOREIGN KEY ("asset_class") REFERENCES "public"."funds"("asset_class") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fund_prices" ADD CONSTRAINT "fund_prices_asset_class_funds_asset_class_fk" FOREIGN KEY ("asset_class") REFERENCES "public"."funds"("asset_class") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_account_id_investment_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."investment_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invest_instructions" ADD CONSTRAINT "invest_instructions_account_id_investment_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."investment_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invest_transactions" ADD CONSTRAINT "invest_transactions_account_id_investment_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."investment_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "investment_accounts" ADD CONSTRAINT "investment_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portfolio_valuations" ADD CONSTRAINT "portfolio_valuations_account_id_investment_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."investment_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "risk_assessments" ADD CONSTRAINT "risk_assessments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "investment_plans" ADD CONSTRAINT "investment_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD CONSTRAINT "lesson_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_results" ADD CONSTRAINT "question_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mortgage_cases" ADD CONSTRAINT "mortgage_cases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mortgage_cases" ADD CONSTRAINT "mortgage_cases_refinances_id_mortgage_cases_id_fk" FOREIGN KEY ("refinances_id") REFERENCES "public"."mortgage_cases"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "negotiation_marks" ADD CONSTRAINT "negotiation_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "negotiation_offers" ADD CONSTRAINT "negotiation_offers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "negotiation_offers" ADD CONSTRAINT "negotiation_offers_case_id_mortgage_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."mortgage_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD CONSTRAINT "payout_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_runs" ADD CONSTRAINT "payout_runs_adviser_id_users_id_fk" FOREIGN KEY ("adviser_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_run_id_payout_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."payout_runs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_items" ADD CONSTRAINT "work_items_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_items" ADD CONSTRAINT "work_items_adviser_id_users_id_fk" FOREIGN KEY ("adviser_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_notes" ADD CONSTRAINT "work_notes_work_item_id_work_items_id_fk" FOREIGN KEY ("work_item_id") REFERENCES "public"."work_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_notes" ADD CONSTRAINT "work_notes_adviser_id_users_id_fk" FOREIGN KEY ("adviser_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "cashback_entries_user_id_index" ON "cashback_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "cashback_payout_items_payout_symbol_index" ON "cashback_payout_items" USING btree ("payout_symbol");--> statement-breakpoint
CREATE INDEX "consultation_messages_adviser_id_index" ON "consultation_messages" USING btree ("adviser_id");--> statement-breakpoint
CREATE INDEX "consultations_user_id_updated_at_index" ON "consultations" USING btree ("user_id","updated_at");--> statement-breakpoint
CREATE INDEX "contracts_user_id_index" ON "contracts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "contracts_policy_id_index" ON "contracts" USING btree ("policy_id");--> statement-breakpoint
CREATE INDEX "contracts_mortgage_case_id_index" ON "contracts" USING btree ("mortgage_case_id");--> statement-breakpoint
CREATE INDEX "contracts_recheck_on_index" ON "contracts" USING btree ("recheck_on");--> statement-breakpoint
CREATE INDEX "retrieval_requests_user_id_index" ON "retrieval_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "retrieval_requests_contract_id_index" ON "retrieval_requests" USING btree ("contract_id");--> statement-breakpoint
CREATE INDEX "files_user_id_index" ON "files" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "outbox_thread_index" ON "outbox" USING btree ("thread");--> statement-breakpoint
CREATE INDEX "goal_entries_goal_id_id_index" ON "goal_entries" USING btree ("goal_id","id");--> statement-breakpoint
CREATE INDEX "goals_user_id_index" ON "goals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "goals_account_id_index" ON "goals" USING btree ("account_id") WHERE account_id is not null;--> statement-breakpoint
CREATE INDEX "assets_user_id_index" ON "assets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "offers_quote_id_index" ON "offers" USING btree ("quote_id");--> statement-breakpoint
CREATE INDEX "policies_user_id_index" ON "policies" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "policies_asset_id_index" ON "policies" USING btree ("asset_id");--> statement-breakpoint
CREATE INDEX "policies_end_date_index" ON "policies" USING btree ("end_date") WHERE status in ('pending', 'active');--> statement-breakpoint
CREATE INDEX "policy_consents_user_id_index" ON "policy_consents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "quotes_user_id_position_index" ON "quotes" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "quotes_category_created_at_index" ON "quotes" USING btree ("category","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "rate_cards_category_provider_plan_index" ON "rate_cards" USING btree ("category","provider","plan") WHERE is_current;--> statement-breakpoint
CREATE INDEX "rate_cards_valid_until_index" ON "rate_cards" USING btree ("valid_until");--> statement-breakpoint
CREATE INDEX "bank_movements_variable_symbol_index" ON "bank_movements" USING btree ("variable_symbol");--> statement-breakpoint
CREATE INDEX "bank_movements_kind_booked_on_index" ON "bank_movements" USING btree ("kind","booked_on");--> statement-breakpoint
CREATE INDEX "invest_instructions_account_id_index" ON "invest_instructions" USING btree ("account_id") WHERE executed_on is null;--> statement-breakpoint
CREATE INDEX "invest_transactions_account_id_date_id_index" ON "invest_transactions" USING btree ("account_id","date","id");--> statement-breakpoint
CREATE INDEX "invest_transactions_account_id_date_index" ON "invest_transactions" USING btree ("account_id","date") WHERE type in ('deposit', 'withdrawal', 'reversal');--> statement-breakpoint
CREATE INDEX "invest_transactions_date_index" ON "invest_transactions" USING btree ("date");--> statement-breakpoint
CREATE INDEX "invest_transactions_type_index" ON "invest_transactions" USING btree ("type") WHERE type = 'shortfall';--> statement-breakpoint
CREATE INDEX "investment_accounts_user_id_index" ON "investment_accounts" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "investment_accounts_one_open_per_user" ON "investment_accounts" USING btree ("user_id") WHERE status <> 'closed';--> statement-breakpoint
CREATE INDEX "mortgage_cases_user_id_index" ON "mortgage_cases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "mortgage_cases_refinances_id_index" ON "mortgage_cases" USING btree ("refinances_id");--> statement-breakpoint
CREATE INDEX "negotiation_offers_user_id_index" ON "negotiation_offers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "negotiation_offers_case_id_index" ON "negotiation_offers" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_show_on_position_index" ON "notifications" USING btree ("user_id","show_on","position");--> statement-breakpoint
CREATE UNIQUE INDEX "payout_runs_status_index" ON "payout_runs" USING btree ("status") WHERE status = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "payouts_source_id_index" ON "payouts" USING btree ("source_id") WHERE status in ('waiting', 'ordered', 'paid');--> statement-breakpoint
CREATE INDEX "payouts_user_id_index" ON "payouts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payouts_run_id_file_number_index" ON "payouts" USING btree ("run_id","file_number");--> statement-breakpoint
CREATE INDEX "payouts_status_debit_count_index" ON "payouts" USING btree ("status","debit_count");--> statement-breakpoint
CREATE INDEX "work_items_client_id_index" ON "work_items" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "work_items_due_on_position_index" ON "work_items" USING btree ("due_on","position") WHERE status <> 'done';--> statement-breakpoint
CREATE INDEX "work_items_finished_at_position_index" ON "work_items" USING btree ("finished_at","position") WHERE status = 'done';--> statement-breakpoint
CREATE INDEX "work_items_adviser_id_status_index" ON "work_items" USING btree ("adviser_id","status");--> statement-breakpoint
CREATE INDEX "work_notes_work_item_id_index" ON "work_notes" USING btree ("work_item_id");--> statement-breakpoint
CREATE INDEX "work_notes_adviser_id_index" ON "work_notes" USING btree ("adviser_id");