// scripts/list-regions.mjs writes regions.json.
import regions from './regions.json';

interface Region {
  country: string;
  timeZone: string;
}

const countryOf = (code: string) => regions.countries.find((country) => country.code === code);
const zonesOf = (code: string): readonly string[] => countryOf(code)?.zones ?? [];

export const countryName = (code: string): string => countryOf(code)?.name ?? code;
export const zoneName = (zone: string): string => zone.replaceAll('_', ' ');

export const COUNTRY_OPTIONS = regions.countries.map(({ code, name }) => ({ value: code, label: name }));

/** The chosen one stays on offer when the list lacks it, here and for zones. */
export function currencyOptions(chosen: string) {
  const options = regions.currencies.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));
  return options.some(({ value }) => value === chosen)
    ? options
    : [{ value: chosen, label: chosen }, ...options];
}

export const zoneOptions = ({ country, timeZone }: Region) =>
  [...new Set([...zonesOf(country), timeZone, 'UTC'])]
    .filter(Boolean)
    .map((zone) => ({ value: zone, label: zoneName(zone) }));

/** The zone once a country is chosen; empty where it has several, since the first would be a guess. */
export function zoneAfterMove({ country, timeZone }: Region): string {
  const [first = timeZone, ...others] = zonesOf(country);
  if (zonesOf(country).includes(timeZone)) return timeZone;
  return others.length === 0 ? first : '';
}

/** A device's zone says where it is; its language may be another country's. */
export const placedByZone = ({ country, timeZone }: Region): Region => ({
  timeZone,
  country: regions.countries.find(({ code }) => zonesOf(code).includes(timeZone))?.code ?? country,
});
