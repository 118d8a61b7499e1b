export const MAX_ENTRY_CENTS = 999_999_999;
export const MAX_NAME_LENGTH = 80;
export const MAX_MACHINE_LABEL_LENGTH = 30;
export const MAX_NOTE_LENGTH = 200;
export const MAX_REPORT_NOTE_LENGTH = 500;
export const MAX_ADDRESS_LENGTH = 200;
export const REASON_LENGTH = { min: 5, max: 200 };
export const PHONE_DIGITS = { min: 7, max: 15 };
export const PASSWORD_LENGTH = { min: 8, max: 200 };

export const PAGE_SIZE = 50;
export const MAX_BODY_BYTES = 512 * 1024;
export const MAX_PROBLEMS_LISTED = 20;
export const MAX_FIELD_PATH_LENGTH = 80;
export const MAX_MACHINES = 1000;
export const MAX_BILL_COUNT = 9999;
export const MAX_VOUCHER_BATCH = 100;
export const MAX_RANGE_DAYS = 1100;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const PHOTO_SIZE_PX = 512;

export const SHIFT_LOOKBACK_DAYS = 7;
export const REPEAT_WARNING_MINUTES = 5;
export const FAILED_LOOKUPS_PER_MINUTE = 30;

export const INVITATION_DAYS = 7;
export const RESET_CODE_MINUTES = 60;
export const RESET_NOTICE_DAYS = 30;
// Backups and outbox mail hold a person's details too. Together these two stay under the promised 30 days.
export const ERASURE_AFTER_DAYS = 21;
export const COPY_RETENTION_DAYS = 7;
