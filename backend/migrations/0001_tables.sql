CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_token_hash" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_previous_token_hash_unique" UNIQUE("previous_token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email_hash" text NOT NULL,
	"sealed_email" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email_hash" text,
	"sealed_email" text,
	"apple_hash" text,
	"sealed_apple_token" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_hash_unique" UNIQUE("email_hash"),
	CONSTRAINT "users_apple_hash_unique" UNIQUE("apple_hash")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"wrapped_key" text NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "installation_single" CHECK ("installation"."single")
);
--> statement-breakpoint
CREATE TABLE "applied_changes" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "applied_changes_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "applied_changes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "asset_accounts" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "asset_accounts_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "asset_accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "asset_snapshots" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "asset_snapshots_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "asset_snapshots" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "budgets" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "budgets_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "budgets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "cards" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "cards_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "cards" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "categories" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "categories_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "categories" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "households" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "households_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "households" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "installments" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "installments_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "installments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ledgers" (
	"household_id" uuid PRIMARY KEY NOT NULL,
	"wrapped_key" text NOT NULL,
	"invite_hash" text,
	"stamp" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "ledgers_invite_hash_unique" UNIQUE("invite_hash")
);
--> statement-breakpoint
ALTER TABLE "ledgers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "members" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "members_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"confirmed" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
ALTER TABLE "memberships" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "recurring_rules" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "recurring_rules_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "recurring_rules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "transactions" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	"installment_id" uuid,
	"trip_id" uuid,
	"pending" boolean NOT NULL,
	CONSTRAINT "transactions_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "transactions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "trips" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "trips_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "trips" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_days" (
	"as_of" date PRIMARY KEY NOT NULL,
	"rates" jsonb NOT NULL,
	"starter" boolean DEFAULT false NOT NULL,
	"loaded_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_changes" ADD CONSTRAINT "applied_changes_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "asset_accounts" ADD CONSTRAINT "asset_accounts_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "asset_snapshots" ADD CONSTRAINT "asset_snapshots_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budgets" ADD CONSTRAINT "budgets_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "households" ADD CONSTRAINT "households_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installments" ADD CONSTRAINT "installments_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_rules" ADD CONSTRAINT "recurring_rules_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "asset_accounts_stamp" ON "asset_accounts" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE INDEX "asset_snapshots_stamp" ON "asset_snapshots" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE INDEX "budgets_stamp" ON "budgets" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE INDEX "cards_stamp" ON "cards" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE INDEX "categories_stamp" ON "categories" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE INDEX "households_stamp" ON "households" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE INDEX "installments_stamp" ON "installments" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE INDEX "members_stamp" ON "members" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE INDEX "members_user" ON "members" USING btree ("id");--> statement-breakpoint
CREATE INDEX "memberships_household" ON "memberships" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "recurring_rules_stamp" ON "recurring_rules" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE INDEX "transactions_stamp" ON "transactions" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE INDEX "transactions_installment" ON "transactions" USING btree ("household_id","installment_id") WHERE installment_id is not null;--> statement-breakpoint
CREATE INDEX "transactions_trip" ON "transactions" USING btree ("household_id","trip_id") WHERE trip_id is not null;--> statement-breakpoint
CREATE INDEX "transactions_pending" ON "transactions" USING btree ("household_id") WHERE pending;--> statement-breakpoint
CREATE INDEX "trips_stamp" ON "trips" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE INDEX "rate_days_loaded" ON "rate_days" USING btree ("loaded_at");--> statement-breakpoint
CREATE POLICY "members_only" ON "applied_changes" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "asset_accounts" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "asset_snapshots" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "budgets" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "cards" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "categories" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "households" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "installments" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "ledgers" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "members" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "memberships" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "own_row" ON "memberships" AS PERMISSIVE FOR SELECT TO "ledger_member" USING (user_id = (select caller_id()));--> statement-breakpoint
CREATE POLICY "members_only" ON "recurring_rules" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "transactions" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "trips" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));