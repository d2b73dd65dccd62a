CREATE TABLE "import_files" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"content" text NOT NULL,
	CONSTRAINT "import_files_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "import_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "imports" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"summary" text NOT NULL,
	"trace" text NOT NULL,
	CONSTRAINT "imports_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "imports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "import_files" ADD CONSTRAINT "import_files_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "members_only" ON "import_files" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
CREATE POLICY "members_only" ON "imports" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
GRANT SELECT, INSERT, DELETE ON imports, import_files TO ledger_member;
