/** Groups a meter token's digits in fours, as `1234 5678 9012 3456 7890`. */
export function formatPowerToken(token: string): string {
  return token.replace(/(\d{4})(?=\d)/g, '$1 ');
}
