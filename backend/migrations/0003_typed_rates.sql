CREATE TABLE "typed_rates" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "typed_rates_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "typed_rates" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "typed_rates" ADD CONSTRAINT "typed_rates_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "typed_rates_stamp" ON "typed_rates" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE POLICY "members_only" ON "typed_rates" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE ON typed_rates TO ledger_member;
