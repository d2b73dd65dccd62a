-- A member's transaction deletes no ledger row, adds no one to a household, and sees nothing of accounts or sessions.
GRANT SELECT, INSERT, UPDATE ON
  households, members, categories, budgets, cards, trips, installments, recurring_rules,
  asset_accounts, asset_snapshots, transactions
TO ledger_member;
--> statement-breakpoint
GRANT SELECT, INSERT ON applied_changes TO ledger_member;
--> statement-breakpoint
GRANT SELECT, UPDATE (stamp, invite_hash) ON ledgers TO ledger_member;
--> statement-breakpoint
GRANT SELECT, UPDATE (confirmed), DELETE ON memberships TO ledger_member;
