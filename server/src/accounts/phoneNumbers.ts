import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';

import type { Context } from '../context';
import { Refusal } from '../Refusal';

const CALLING_CODES = getCountries().map((country) => getCountryCallingCode(country));

/** Such as "+44" for "GB". The server's own country stands in for a region that is not known. */
export function countryCodeOf({ settings }: Context, region = ''): string | null {
  const country = isSupportedCountry(region) ? region : settings.phoneCountry;
  return country ? `+${getCountryCallingCode(country)}` : null;
}

/** By the number's own country code, else the one sent with it, else the server's. */
function readNumber(
  { settings }: Context,
  phone: string,
  countryCode?: string,
): PhoneNumber | undefined {
  const defaultCallingCode = CALLING_CODES.find((code) => `+${code}` === countryCode);
  return [{ defaultCallingCode }, { defaultCountry: settings.phoneCountry }]
    .map((defaults) => parsePhoneNumberFromString(phone, defaults))
    .find((number) => number?.isPossible());
}

/** The ways in which format 1, which stored a number as it was typed, may hold this one. */
function spellingsOf(number: PhoneNumber): string[] {
  const code = number.countryCallingCode;
  const national = [number.nationalNumber, number.formatNational().replace(/\D/g, '')];
  return national.flatMap((digits) => [`+${code}${digits}`, `${code}${digits}`, digits]);
}

/**
 * The number that the account has, or that a new one gets. An account stored exactly as typed
 * comes first, so two accounts that spell one number differently each stay within reach.
 */
export async function accountNumber(
  context: Context,
  typed: string,
  countryCode?: string,
): Promise<string> {
  const number = readNumber(context, typed, countryCode);
  const sameNumber = (number ? spellingsOf(number) : []).filter(
    (spelling) => readNumber(context, spelling)?.number === number?.number,
  );
  const candidates = [typed, ...sameNumber];
  const accounts = await context.db
    .selectFrom('users')
    .select('phone')
    .where('phone', 'in', candidates)
    .execute();
  const stored = candidates.find((phone) => accounts.some((account) => account.phone === phone));
  const phone = stored ?? number?.number;
  if (phone) return phone;
  // Numbering plans change faster than the library that knows them.
  if (typed.startsWith('+')) return typed;
  throw new Refusal(
    'invalid_request',
    countryCode
      ? `That is not a number with the country code ${countryCode}. Check both.`
      : 'Add the country code, as in +44 7700 900123',
  );
}
