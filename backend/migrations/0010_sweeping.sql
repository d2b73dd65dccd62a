ALTER TABLE "applied_changes" ADD COLUMN "applied_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "ledgers" ADD COLUMN "swept_stamp" bigint DEFAULT 0 NOT NULL;