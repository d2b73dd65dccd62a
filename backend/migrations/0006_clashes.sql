CREATE TABLE "clashes" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "clashes_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "clashes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "clashes" ADD CONSTRAINT "clashes_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "clashes_stamp" ON "clashes" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE POLICY "members_only" ON "clashes" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE ON clashes TO ledger_member;
