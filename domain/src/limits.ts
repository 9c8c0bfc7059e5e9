const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 25 * MEGABYTE;
export const MAX_MERGED_FILES = 5;
export const MAX_PAGES = 500;

export const MAX_RECIPIENTS = 50;
export const MAX_FIELDS = 5000;
export const MAX_DROPDOWN_OPTIONS = 100;

export const MAX_NAME_LENGTH = 120;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_LENGTH = 40;
export const MAX_TITLE_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_REASON_LENGTH = 1000;
export const MAX_LABEL_LENGTH = 100;
export const MAX_FIELD_TEXT_LENGTH = 2000;
export const MAX_STROKE_POINTS = 10_000;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MIN_ACCESS_CODE_LENGTH = 4;
export const MAX_ACCESS_CODE_LENGTH = 20;

export const CODE_DIGITS = 6;
export const CODE_VALID_MINUTES = 10;
export const CODE_MAX_ATTEMPTS = 5;
export const CODE_RESEND_SECONDS = 30;

export const MIN_EXPIRY_DAYS = 1;
export const MAX_EXPIRY_DAYS = 180;
export const DEFAULT_EXPIRY_DAYS = 60;
export const EXPIRING_SOON_DAYS = 3;

export const FREE_PLAN_YEARLY_SENDS = 300;
export const MAX_PINNED_FILTERS = 6;
export const MAX_LIST_SIZE = 100;
export const DEFAULT_LIST_SIZE = 25;
