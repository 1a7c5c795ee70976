/** The account that `npm run dev` seeds. Its device key is trusted only in the local emulators. */
export const DEMO_ACCOUNT = {
  phoneNumber: '+2348030000001',
  privateKey: 'a11a'.repeat(16),
  recoveryPhrase: 'legal winner thank year wave sausage worth useful legal winner thank yellow',
};
