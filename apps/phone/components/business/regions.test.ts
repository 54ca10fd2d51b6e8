import { businessFields } from '@fleet/domain';
import { expect, it } from 'vitest';
import { COUNTRY_OPTIONS, currencyOptions, placedByZone, zoneAfterMove, zoneOptions } from './regions';

const valuesOf = (options) => options.map(({ value }) => value);

it('offers only what the server accepts', () => {
  const { country, timeZone, currency } = businessFields.shape;
  const countries = valuesOf(COUNTRY_OPTIONS);
  const zones = new Set(countries.flatMap((code) => valuesOf(zoneOptions({ country: code, timeZone: '' }))));
  const refused = (schema, values) => [...values].filter((value) => !schema.safeParse(value).success);
  expect(refused(country, countries)).toEqual([]);
  expect(refused(timeZone, zones)).toEqual([]);
  expect(refused(currency, valuesOf(currencyOptions('EUR')))).toEqual([]);
});

it('keeps on offer a saved value that the lists lack', () => {
  expect(valuesOf(zoneOptions({ country: 'FR', timeZone: 'Asia/Tokyo' }))).toContain('Asia/Tokyo');
  expect(valuesOf(currencyOptions('XTS'))).toContain('XTS');
});

it.each([
  ['BE', 'Europe/Paris', 'Europe/Brussels'],
  ['US', 'Europe/Paris', ''],
  ['US', 'America/Denver', 'America/Denver'],
])('moving to %s from %s gives "%s"', (country, timeZone, expected) => {
  expect(zoneAfterMove({ country, timeZone })).toBe(expected);
});

it('places an English phone in Paris in France, and trusts the language for a zone of no country', () => {
  expect(placedByZone({ country: 'GB', timeZone: 'Europe/Paris' }).country).toBe('FR');
  expect(placedByZone({ country: 'GB', timeZone: 'UTC' }).country).toBe('GB');
});
