/** Formats `+2348031234567` as `0803 123 4567`. Any other text is returned unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^\+234(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3');
}
