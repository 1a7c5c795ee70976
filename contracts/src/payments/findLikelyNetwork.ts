const NETWORK_PREFIXES = {
  mtn: '07025 07026 0703 0704 0706 0707 0803 0806 0810 0813 0814 0816 0903 0906 0910 0913 0916',
  airtel: '0701 0708 0802 0808 0812 0901 0902 0904 0907 0911 0912',
  glo: '0705 0805 0807 0811 0815 0905 0915',
  '9mobile': '0809 0817 0818 0908 0909',
};

/**
 * Returns the billerSlug of the network that issued the E.164 phoneNumber, or null for an unknown
 * prefix. Numbers are portable, so it only preselects.
 */
export function findLikelyNetwork(phoneNumber: string): string | null {
  const nationalNumber = phoneNumber.replace('+234', '0');
  const network = Object.entries(NETWORK_PREFIXES).find(([, prefixes]) =>
    prefixes.split(' ').some((prefix) => nationalNumber.startsWith(prefix)),
  );
  return network?.[0] ?? null;
}
