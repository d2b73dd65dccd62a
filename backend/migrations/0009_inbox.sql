CREATE TABLE "inbox_keys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"time_zone" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp with time zone,
	CONSTRAINT "inbox_keys_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "kept_messages" (
	"household_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "kept_messages_household_id_id_pk" PRIMARY KEY("household_id","id")
);
--> statement-breakpoint
ALTER TABLE "kept_messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "inbox_keys" ADD CONSTRAINT "inbox_keys_user_id_memberships_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."memberships"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_messages" ADD CONSTRAINT "kept_messages_household_id_ledgers_household_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."ledgers"("household_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "inbox_keys_user" ON "inbox_keys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "kept_messages_stamp" ON "kept_messages" USING btree ("household_id","stamp");--> statement-breakpoint
CREATE POLICY "members_only" ON "kept_messages" AS PERMISSIVE FOR ALL TO "ledger_member" USING (household_id = (select caller_household()));--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE ON kept_messages TO ledger_member;
