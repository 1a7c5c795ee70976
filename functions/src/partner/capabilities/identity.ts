export type IdentityCheck =
  | { status: 'pending' }
  // fingerprint is equal for every check of one BVN, and does not reveal the BVN.
  | { status: 'passed'; fullName: string; fingerprint: string }
  | { status: 'failed'; reason: 'bvn_not_found' | 'face_mismatch' }
  // The identity service could not run the check. It is final, and not the user's failure.
  | { status: 'service_unavailable' };

export interface IdentityCapability {
  /** The caller chooses reference. A repeated reference returns the existing check. */
  submitCheck(request: {
    reference: string;
    bvn: string;
    selfieBase64: string;
  }): Promise<IdentityCheck>;
  /** Returns null for an unknown reference. */
  getCheck(reference: string): Promise<IdentityCheck | null>;
}
