/** Formats integer kobo as `₦1,234.50`. The format is the same in every language. */
export function formatNaira(amountKobo: number): string {
  const digits = String(Math.abs(amountKobo)).padStart(3, '0');
  const nairaText = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${amountKobo < 0 ? '-' : ''}₦${nairaText}.${digits.slice(-2)}`;
}
