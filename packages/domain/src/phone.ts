import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const isCountry = (code: string): boolean => isSupportedCountry(code);

/** The international form (`+33612345678`) where the number can be read, else the text as typed. */
export function normalisePhone(typed: string, country: string): string {
  const number = parsePhoneNumberFromString(typed, {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    extract: false,
  });
  return number?.isPossible() && !number.ext ? number.number : typed.trim();
}

/** National spacing for a number of the business's country, international for any other. */
export function formatPhone(phone: string, country: string): string {
  const number = parsePhoneNumberFromString(phone, { extract: false });
  if (!number) return phone;
  return number.country === country ? number.formatNational() : number.formatInternational();
}
