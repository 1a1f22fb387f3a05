// The default `min` metadata accepts numbers that are one digit short.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Contact apps wrap copied numbers in invisible directional marks. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** Returns the E.164 form of a Kazakhstan mobile number, or null for any other input. */
export function normalizePhone(input: string): string | null {
  const text = input.replace(FORMAT_CHARACTERS, '').replace(/\s/g, '');
  const phone = parsePhoneNumberFromString(text, { defaultCountry: 'KZ', extract: false });
  if (!phone?.isValid() || phone.ext) {
    return null;
  }
  return phone.country === 'KZ' && phone.getType() === 'MOBILE' ? phone.number : null;
}
