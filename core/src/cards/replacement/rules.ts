export const FREE_REPLACEMENTS_A_YEAR = 3;

/** Longer than a month, so that a monthly subscription has a charge on which to move over. */
export const RENEWAL_DAYS = 45;
export const LAST_WARNING_DAYS = 7;
