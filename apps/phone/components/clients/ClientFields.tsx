import { CLIENT_FIELD_LABELS as LABELS, DUPLICATE_REASONS, type DuplicateReason } from '@fleet/domain';
import { useWatch } from 'react-hook-form';
import { useSimilarClients } from '@/hooks/useSimilarClients';
import { Card } from '../kit/Card';
import { Columns } from '../kit/Columns';
import { DateField } from '../kit/form/DateField';
import { TextField } from '../kit/form/TextField';
import { Section } from '../kit/Section';
import type { ClientFormControl } from './client-form';
import { SimilarClients, type SimilarAction } from './SimilarClients';

interface Props {
  control: ClientFormControl;
  /** The client being edited, who is no duplicate of themselves. */
  clientId?: string;
  onSimilar: SimilarAction;
  /** Only what a booking needs. */
  short?: boolean;
}

const IDENTITY = ['firstName', 'lastName', 'email', 'phone', 'licenceNumber'] as const;

export function ClientFields({ control, clientId, onSimilar, short = false }: Props) {
  const [firstName, lastName, email, phone, licenceNumber] = useWatch({ control, name: IDENTITY }).map(
    (value) => value || undefined,
  );
  const similar = useSimilarClients({ firstName, lastName, email, phone, licenceNumber, exceptId: clientId });

  /** Each likely duplicate shows once, under the field that says most, where the keyboard cannot hide it. */
  const similarBy = (reason: DuplicateReason) => (
    <SimilarClients
      action={onSimilar}
      similar={similar.filter(
        ({ reasons }) => DUPLICATE_REASONS.find((strongest) => reasons.includes(strongest)) === reason,
      )}
    />
  );

  return (
    <Card sections>
      <Section icon="person-outline" title="Person">
        <Columns minWidth={130}>
          <TextField control={control} name="firstName" label={LABELS.firstName} kind="name" />
          <TextField control={control} name="lastName" label={LABELS.lastName} kind="name" />
        </Columns>
        {similarBy('name')}
        <TextField control={control} name="phone" label={LABELS.phone} kind="phone" />
        {similarBy('phone')}
        <TextField control={control} name="email" label={LABELS.email} kind="email" />
        {similarBy('email')}
      </Section>
      <Section icon="card-outline" title="Driving licence">
        <TextField control={control} name="licenceNumber" label={LABELS.licenceNumber} kind="code" />
        {similarBy('licence')}
        <DateField control={control} name="licenceExpiry" label={LABELS.licenceExpiry} />
        {!short && <DateField control={control} name="birthDate" label={LABELS.birthDate} />}
      </Section>
      {!short && (
        <Section icon="receipt-outline" title="Billing and notes">
          <TextField control={control} name="company" label={LABELS.company} kind="name" />
          <TextField
            control={control}
            name="legalId"
            label={LABELS.legalId}
            kind="code"
            hint="Their company or VAT number."
          />
          <TextField
            control={control}
            name="address"
            label={LABELS.address}
            multiline
            hint="The company, legal ID and address are printed on invoices."
          />
          <TextField control={control} name="notes" label="Notes" multiline />
        </Section>
      )}
    </Card>
  );
}
