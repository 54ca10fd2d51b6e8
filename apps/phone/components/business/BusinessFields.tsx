import type { businessFields } from '@fleet/domain';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { Card } from '../kit/Card';
import { AmountField } from '../kit/form/AmountField';
import { SelectField } from '../kit/form/SelectField';
import { TextField } from '../kit/form/TextField';
import type { Form } from '../kit/form/useSubmit';
import { Section } from '../kit/Section';
import { COUNTRY_OPTIONS, currencyOptions, zoneAfterMove, zoneOptions } from './regions';

interface Props {
  form: Form<z.input<typeof businessFields>, z.output<typeof businessFields>>;
}

function useZoneOfCountry({ subscribe, setValue }: Props['form']) {
  useEffect(
    () =>
      subscribe({
        name: 'country',
        formState: { values: true },
        callback: ({ name, values }) => {
          if (name === 'country') setValue('timeZone', zoneAfterMove(values), { shouldDirty: true });
        },
      }),
    [subscribe, setValue],
  );
}

function PrefixField({ form: { control } }: Props) {
  const prefix = useWatch({ control, name: 'invoicePrefix' }).trim();
  const hint = `Numbers look like ${prefix || 'INV'}-${new Date().getFullYear()}-0001.`;
  return <TextField control={control} name="invoicePrefix" label="Invoice prefix" kind="code" hint={hint} />;
}

export function BusinessFields({ form }: Props) {
  const { control } = form;
  const [country, timeZone, currency] = useWatch({ control, name: ['country', 'timeZone', 'currency'] });
  useZoneOfCountry(form);
  return (
    <Card sections>
      <Section icon="business-outline" title="Business">
        <TextField control={control} name="name" label="Business name" kind="name" />
        <TextField
          control={control}
          name="legalId"
          label="Legal ID"
          kind="code"
          hint="Your company registration number, such as a SIRET."
        />
        <TextField control={control} name="address" label="Billing address" multiline />
      </Section>
      <Section icon="receipt-outline" title="Invoicing">
        <AmountField
          control={control}
          name="defaultVatRate"
          label="VAT rate"
          unit="%"
          hint="Suggested on each new booking."
        />
        <SelectField
          control={control}
          name="currency"
          label="Currency"
          options={currencyOptions(currency)}
          hint="It cannot change once there is a booking."
        />
        <PrefixField form={form} />
        <TextField control={control} name="vatNumber" label="VAT number" kind="code" placeholder="Optional" />
        <TextField
          control={control}
          name="invoiceFooter"
          label="Invoice footer"
          placeholder="Optional: bank details, payment terms"
          multiline
        />
      </Section>
      <Section icon="globe-outline" title="Region">
        <SelectField
          control={control}
          name="country"
          label="Country"
          options={COUNTRY_OPTIONS}
          hint="Phone numbers are read as this country’s."
        />
        <SelectField
          control={control}
          name="timeZone"
          label="Time zone"
          options={zoneOptions({ country, timeZone })}
          hint="Every device shows bookings in this zone."
        />
      </Section>
    </Card>
  );
}
