/** ₦10 billion: above every limit, and small enough that sums of amounts stay safe integers. */
export const MAX_AMOUNT_KOBO = 1_000_000_000_000;
