export const IDENTITY_CALLBACK_PATH = '/bank-id/callback';

/** Random values that bind a callback to its request. */
export interface IdentityChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface IdentityRequest extends IdentityChecks {
  platform: 'ios' | 'android';
}

/** Each call rejects if the broker fails or times out. */
export interface IdentityProvider {
  createAuthorisationUrl(request: IdentityRequest): Promise<string>;
  /**
   * Returns the personal ID number. Returns null if the user cancelled or used another method than
   * BankID, or if the callback does not match `checks` or has been used.
   */
  getPersonalIdNumber(callbackUrl: URL, checks: IdentityChecks): Promise<string | null>;
}
