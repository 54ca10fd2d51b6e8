import type { businessFields } from '@fleet/domain';
import { useWatch, type Control } from 'react-hook-form';
import type * as z from 'zod';
import { Card } from '../kit/Card';
import { Columns } from '../kit/Columns';
import { AmountField } from '../kit/form/AmountField';
import { TextField } from '../kit/form/TextField';
import { Section } from '../kit/Section';

interface Props {
  control: Control<z.input<typeof businessFields>, unknown, z.output<typeof businessFields>>;
}

function PrefixField({ control }: Props) {
  const prefix = useWatch({ control, name: 'invoicePrefix' }).trim();
  const hint = `Numbers look like ${prefix || 'INV'}-${new Date().getFullYear()}-0001.`;
  return <TextField control={control} name="invoicePrefix" label="Invoice prefix" kind="code" hint={hint} />;
}

export function BusinessFields({ control }: Props) {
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
        <Columns>
          <AmountField control={control} name="defaultVatRate" label="VAT rate" unit="%" />
          <TextField control={control} name="currency" label="Currency" kind="code" maxLength={3} />
        </Columns>
        <PrefixField control={control} />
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
        <TextField
          control={control}
          name="timeZone"
          label="Time zone"
          kind="verbatim"
          hint="Every device shows bookings in this zone."
        />
        <TextField
          control={control}
          name="country"
          label="Country"
          kind="code"
          maxLength={2}
          hint="Two letters, such as FR. Used to read phone numbers."
        />
      </Section>
    </Card>
  );
}
