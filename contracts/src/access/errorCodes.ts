export const ACCESS_ERROR_CODES = [
  'code_invalid',
  'approval_not_pending',
  // Parameter: maxDeviceCount.
  'device_limit_reached',
  // Parameter: restrictionEndsAt.
  'device_restricted',
  'name_verified',
  'recovery_required',
  'recovery_method_unavailable',
  'recovery_phrase_incorrect',
  'recovery_contact_is_self',
] as const;
