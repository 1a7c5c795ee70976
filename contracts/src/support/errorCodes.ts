export const SUPPORT_ERROR_CODES = [
  'dispute_not_allowed',
  // The Transaction has a dispute of the other kind. Parameter: caseId.
  'dispute_exists',
  // Only support operations give the remaining codes.
  'case_resolved',
  'case_action_unavailable',
  // Parameter: maxCount.
  'case_limit_reached',
] as const;
