import { randomInt } from 'node:crypto';

// No 0, O or Q; no 1, I or L; and one each of B/8, S/5, Z/2, G/6 and U/V.
const ALPHABET = 'ACDEFHJKMNPRTVWXY23456789';
const LENGTH = 8;

export function newInviteCode(): string {
  return Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}
