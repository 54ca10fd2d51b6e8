// Writes the names that Business setup offers, from Node's own Intl data: Hermes can list none of them.
import { writeFileSync } from 'node:fs';
import { getCountries } from 'libphonenumber-js';
import { format, resolveConfig } from 'prettier';

const file = new URL('../apps/phone/components/business/regions.json', import.meta.url);
const nameOf = (type, code) => new Intl.DisplayNames('en', { type }).of(code);

function zonesOf(region) {
  const locale = new Intl.Locale('und', { region });
  return locale.getTimeZones?.() ?? locale.timeZones;
}

const countries = getCountries()
  .map((code) => ({ code, name: nameOf('region', code), zones: zonesOf(code) }))
  .sort((a, b) => a.name.localeCompare(b.name, 'en'));
const currencies = Intl.supportedValuesOf('currency').map((code) => ({
  code,
  name: nameOf('currency', code),
}));

const style = { ...(await resolveConfig(file)), parser: 'json' };
writeFileSync(file, await format(JSON.stringify({ countries, currencies }), style));
