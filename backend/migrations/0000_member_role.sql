-- Roles belong to the whole server, so another database there may have made this one, or be making it now.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'ledger_member') THEN
    CREATE ROLE ledger_member NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;
--> statement-breakpoint
DO $$
BEGIN
  SET LOCAL ROLE ledger_member;
  RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN GRANT ledger_member TO CURRENT_USER;
END $$;
--> statement-breakpoint
CREATE FUNCTION caller_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('ledger.caller', true), '')::uuid;
--> statement-breakpoint
-- It runs as its owner, so that the policy on memberships can call it too.
CREATE FUNCTION caller_household() RETURNS uuid LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = pg_catalog AS $$
BEGIN
  RETURN (SELECT household_id FROM public.memberships WHERE user_id = public.caller_id() AND confirmed);
END $$;
