import { type ErrorDetails, toErrorDetails } from "@/services/api/errors";

const FALLBACK_MESSAGE = "Something went wrong on our side. Please try again.";

/** The user's words for each error code. The server's own `message` is for developers. */
const MESSAGES_BY_CODE: Record<string, string> = {
  network_error: "Can't reach Fieldround. Check your connection and try again.",
  storage_error: "Couldn't save on this phone. Free up some space and try again.",
  validation_failed: "Some details weren't accepted. Check them and try again.",
  not_found: "This record no longer exists, or you no longer have access to it.",
  forbidden: "Your role doesn't allow this. Ask your admin.",
  rate_limited: "Too many tries. Wait a few minutes and try again.",

  invalid_credentials: "That email and password don't match. Try again, or reset your password.",
  email_taken: "This email already has an account. Sign in instead.",
  reset_code_invalid: "This code is wrong or has expired. Check it, or send a new one.",
  invite_code_invalid: "No company has this code. Check it with your manager.",
  already_in_company: "Your account already belongs to a company. Sign out, then sign in again.",
  image_invalid: "This file isn't a photo that Fieldround can read. Take it again.",
  image_too_large: "This photo is too large. The limit is 10 MB and 25 megapixels.",
  photo_not_found: "A photo didn't reach the server. Remove it and add it again.",
  too_many_photos: "A record can hold at most 20 photos.",

  attendance_required: "You weren't checked in when this visit started.",
  visit_in_progress: "Another visit was still in progress. End it, then try again.",
  visit_not_started: "This visit's start hasn't reached the server.",
  visit_already_completed: "This visit is already completed, so it can't be cancelled.",
  too_many_visits: "A day can hold at most 200 visits.",

  month_ended: "This month has ended, so its targets can't be changed.",

  invitation_expired: "This invitation has expired. Ask your admin to send it again.",
  invitation_exists: "This address already has an invitation. You can send it again from Team.",
  member_exists: "This person is already in your team. If they're deactivated, reactivate them.",
  member_has_no_account: "This person's account was deleted. Invite them again instead.",
  other_admin_required: "Another admin has to make this change for you.",
  manager_invalid: "This person is no longer an active manager. Choose someone else.",
  reporting_cycle: "This manager is in the member's own team. Choose someone else.",
  territory_invalid: "This territory no longer exists. Choose another.",
  territory_name_taken: "Another territory has this name.",
  territory_in_use: "This territory still has members, clients or invitations.",
  currency_fixed: "The currency is fixed, because amounts have been recorded in it.",
  deletion_request_pending: "You already have a request waiting. Withdraw this one.",
  deletion_request_decided: "An admin has already decided this request.",
  company_has_members: "Someone else has joined, so the company can't be deleted.",
  password_incorrect: "This isn't your current password.",

  expense_date_in_future: "An expense can't be dated after the day it was entered.",
  expense_date_too_old: "An expense can be at most 60 days old when it is entered.",
  expense_locked: "This expense was already decided, so it can't be changed. Discard your change.",
  expense_not_draft: "This expense was already submitted, so it can't be deleted.",
  own_expense: "Another manager or admin has to decide your own expense.",

  task_edit_forbidden: "Only the person who assigned this task, or a manager, can edit it.",
  task_reassigned: "This task was given to someone else before your change arrived.",
  too_many_comments: "A task can hold at most 200 comments.",

  audit_locked: "An audit can only be changed on the day it was taken. Discard your change.",
  audit_template_exists: "Another admin made this template first. Discard yours, then edit theirs.",
  client_code_taken: "Another client already has this code.",
  order_not_confirmed: "This order isn't confirmed yet, so it can't be marked delivered.",
  order_locked: "This order was already submitted, so it can't be changed. Discard your change.",
  sku_taken: "Another product already has this SKU.",

  import_file_unreadable:
    "This file can't be read. Save it as Excel (.xlsx) or CSV, without a password.",
  import_file_empty: "This file has no rows under its header. Fill it in, or choose another.",
  import_file_too_large: "This file is over 10 MB. Split it into smaller files.",
  import_workbook_too_large: "This workbook holds too much. Save just the list as CSV.",
  import_too_many_rows: "This file has more than 50,000 rows. Split it into smaller files.",
  import_too_many_columns: "This file has more than 100 columns. Delete those you don't need.",
  import_too_many_references: "This file has more than 500 new territories. Check that column.",
  import_quote_invalid: "A quotation mark is unclosed or misplaced. Fix it and try again.",
  import_key_conflict: "Two codes differ only in symbols or accents. Nothing was imported.",

  refresh_token_invalid: "You were signed out. Sign in again to carry on.",
  member_active: "This account is active. Sign in, and ask for deletion under More.",
  member_deactivated: "Your account has been deactivated. Ask your admin to restore it.",
  member_erased: "Your account and personal data have been deleted.",
};

export function describeErrorCode({ code }: Pick<ErrorDetails, "code">): string {
  return MESSAGES_BY_CODE[code] ?? FALLBACK_MESSAGE;
}

/** Returns what to tell the user about a thrown `error`. */
export function describeError(error: unknown): string {
  return describeErrorCode(toErrorDetails(error));
}
