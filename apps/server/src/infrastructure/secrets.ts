import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';

// Excludes 0, 1, I, L, O and U, which are easy to misread.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

function generateCharacters(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Returns 256 random bits for a session or a link. Store it with `hashToken`. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns 58 random bits as `XXXX-XXXX-XXXX`, for a person to type. Store it with `hashCode`. */
export function generateCode(): string {
  return Array.from({ length: 3 }, () => generateCharacters(CODE_ALPHABET, 4)).join('-');
}

export function generateNumericCode(length: number): string {
  return generateCharacters('0123456789', length);
}

/**
 * Keyed, because a plain hash of a short secret can be reversed by enumeration.
 * Ignores letter case, spaces and dashes in `code`.
 */
export function hashCode(secretKey: string, code: string): Buffer {
  return createHmac('sha256', secretKey)
    .update(code.toUpperCase().replace(/[\s\p{Dash}]/gu, ''))
    .digest();
}
