export const MAX_AUDIT_PRODUCT_COUNT = 100;
export const MAX_AUDIT_QUESTION_COUNT = 20;
export const MAX_AUDIT_QUESTION_LENGTH = 200;
export const MAX_PRODUCT_FACINGS = 999;
export const MAX_CATEGORY_FACINGS = 99_999;

/** The lowest availability percentages that show in the success and the warning tone. */
export const GOOD_AVAILABILITY_PCT = 90;
export const FAIR_AVAILABILITY_PCT = 70;
