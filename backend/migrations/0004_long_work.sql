CREATE TABLE "holds" (
	"household_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"done" integer DEFAULT 0 NOT NULL,
	"total" integer DEFAULT 0 NOT NULL,
	"decided_stamp" bigint,
	"added_rows" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "holds" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "staged_rows" (
	"household_id" uuid NOT NULL,
	"first_stamp" bigint NOT NULL,
	"entity" text NOT NULL,
	"rows" integer NOT NULL,
	"records" text NOT NULL,
	CONSTRAINT "staged_rows_household_id_first_stamp_pk" PRIMARY KEY("household_id","first_stamp")
);
--> statement-breakpoint
ALTER TABLE "staged_rows" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "transactions_pending";--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "backed_up_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "ledgers" ADD COLUMN "row_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "holds" ADD CONSTRAINT "holds_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staged_rows" ADD CONSTRAINT "staged_rows_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "transactions_pending" ON "transactions" USING btree ("household_id","id") WHERE pending;--> statement-breakpoint
CREATE POLICY "members_only" ON "holds" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "staged_rows" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
-- Sealed text does not compress.
ALTER TABLE staged_rows ALTER COLUMN records SET STORAGE EXTERNAL;--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE ON holds TO ledger_member;--> statement-breakpoint
GRANT SELECT, INSERT ON staged_rows TO ledger_member;--> statement-breakpoint
GRANT UPDATE (row_count) ON ledgers TO ledger_member;--> statement-breakpoint
UPDATE ledgers SET row_count =
  (SELECT count(*) FROM households WHERE household_id = ledgers.household_id) +
  (SELECT count(*) FROM members WHERE household_id = ledgers.household_id) +
  (SELECT count(*) FROM categories WHERE household_id = ledgers.household_id) +
  (SELECT count(*) FROM budgets WHERE household_id = ledgers.household_id) +
  (SELECT count(*) FROM cards WHERE household_id = ledgers.household_id) +
  (SELECT count(*) FROM trips WHERE household_id = ledgers.household_id) +
  (SELECT count(*) FROM installments WHERE household_id = ledgers.household_id) +
  (SELECT count(*) FROM recurring_rules WHERE household_id = ledgers.household_id) +
  (SELECT count(*) FROM asset_accounts WHERE household_id = ledgers.household_id) +
  (SELECT count(*) FROM asset_snapshots WHERE household_id = ledgers.household_id) +
  (SELECT count(*) FROM typed_rates WHERE household_id = ledgers.household_id) +
  (SELECT count(*) FROM transactions WHERE household_id = ledgers.household_id);
