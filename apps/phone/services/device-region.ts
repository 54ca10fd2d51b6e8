import { BUSINESS_DEFAULTS, isCountry, isTimeZone } from '@fleet/domain';
import { getCalendars, getLocales } from 'expo-localization';

/** Where this device is, as a first guess at where the business is. */
export function deviceRegion(): { timeZone: string; country: string } {
  const { timeZone } = getCalendars()[0];
  const { regionCode } = getLocales()[0];
  return {
    timeZone: timeZone && isTimeZone(timeZone) ? timeZone : BUSINESS_DEFAULTS.timeZone,
    country: regionCode && isCountry(regionCode) ? regionCode : BUSINESS_DEFAULTS.country,
  };
}
