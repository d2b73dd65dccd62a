/** Why a value cannot be accepted. Forms show these beside the field, and a refused change carries one. */
export const FIELD_ERRORS = [
  'required',
  'invalid_value',
  'amount_invalid',
  'amount_ambiguous',
  'amount_not_positive',
  'amount_too_large',
  'amount_too_precise',
  'balance_too_large',
  'home_amount_too_large',
  'home_amount_mismatch',
  'rate_invalid',
  'division_by_zero',
  'currency_unsupported',
  'date_invalid',
  'date_too_far',
  'end_before_start',
  'day_out_of_range',
  'months_out_of_range',
  'share_too_small',
  'shares_mismatch',
  'name_length',
  'note_too_long',
  'email_invalid',
  'invite_code_invalid',
  'pin_invalid',
  'trip_closed',
  'trip_too_long',
] as const;

/** Why a request or a change was turned down. */
export const REQUEST_ERRORS = [
  'bad_request',
  'unauthorized',
  'forbidden',
  'not_found',
  'too_large',
  'too_many_attempts',
  'internal',
  'unavailable',
  'link_expired',
  'code_wrong',
  'invitation_needed',
  'session_expired',
  'mail_failed',
  'apple_failed',
  'app_outdated',
  'account_deleted',
  'no_household',
  'household_changed',
  'already_in_household',
  'invite_not_found',
  'household_full',
  'ledger_full',
  'owner_only',
  'owner_has_members',
  'awaiting_confirmation',
  'rates_missing',
  'newer_edit',
  'changed_since',
  'edits_incompatible',
  'month_not_owed',
  'balance_account_deleted',
  'account_currency_changed',
  'account_has_balances',
  'keeper_only',
  'read_only',
  'unknown_reference',
  'file_empty',
  'file_unsupported',
  'file_damaged',
  'file_password',
  'file_pdf',
  'file_too_large',
  'import_question',
  'import_edited',
  'offline',
  'storage_full',
] as const;

export type FieldError = (typeof FIELD_ERRORS)[number];
export type ErrorCode = FieldError | (typeof REQUEST_ERRORS)[number];

export type Parsed<T> = { value: T; error?: undefined } | { value?: undefined; error: FieldError };

/** Thrown by a rule that turns its input down; `code` is what the member is told. */
export class Refusal extends Error {
  constructor(readonly code: ErrorCode) {
    super(code);
  }
}
