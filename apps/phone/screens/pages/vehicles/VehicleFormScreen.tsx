import { VEHICLE_DEFAULTS, VEHICLE_STATUSES, vehicleFields } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/kit/Card';
import { Columns } from '@/components/kit/Columns';
import { AmountField } from '@/components/kit/form/AmountField';
import { DateField } from '@/components/kit/form/DateField';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { SelectField } from '@/components/kit/form/SelectField';
import { TextField } from '@/components/kit/form/TextField';
import { useZodForm } from '@/components/kit/form/useZodForm';
import { WholeNumberField } from '@/components/kit/form/WholeNumberField';
import { Notice } from '@/components/kit/Notice';
import { PendingPage } from '@/components/kit/PendingPage';
import { Section } from '@/components/kit/Section';
import { useDialogs } from '@/components/kit/useDialogs';
import { VEHICLE_STATUS_LOOK } from '@/components/vehicles/wording';
import { useDraft, type Draft } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import type { PageProps } from '@/navigation/routes';

const schema = vehicleFields.omit({ externalId: true, archived: true });
const BLANK = { ...VEHICLE_DEFAULTS, plate: '', make: '', model: '' };
const STATUSES = VEHICLE_STATUSES.map((value) => ({ value, label: VEHICLE_STATUS_LOOK[value].label }));

function VehicleForm({ draft }: { draft: Draft<'vehicles'> }) {
  const navigation = useNavigation();
  const { notify } = useDialogs();
  const { currency } = useFormat();
  // Saving the form is the review that an imported vehicle waits for.
  const form = useZodForm(schema, { ...BLANK, ...draft.initial, needsReview: false });
  const { control } = form;
  const rented = draft.initial.status === 'rented';

  return (
    <FormScreen
      title={draft.isNew ? 'New vehicle' : 'Edit vehicle'}
      form={form}
      onSubmit={async (values) => {
        const { queued } = await draft.save(values);
        if (!queued) notify('Vehicle saved');
        navigation.goBack();
      }}
    >
      {draft.refusal && <Notice kind="error" title="Not saved" message={draft.refusal.message} />}
      <Card sections>
        <Section icon="car-sport-outline" title="Vehicle">
          <TextField control={control} name="plate" label="Plate" kind="code" />
          <Columns minWidth={130}>
            <TextField control={control} name="make" label="Make" kind="name" />
            <TextField control={control} name="model" label="Model" kind="name" />
          </Columns>
          <Columns>
            <WholeNumberField control={control} name="year" label="Year" placeholder="Optional" />
            <TextField control={control} name="category" label="Category" placeholder="Optional" />
          </Columns>
        </Section>
        <Section icon="pricetag-outline" title="Renting">
          <AmountField
            control={control}
            name="dailyRate"
            label="Daily rate"
            unit={currency}
            emptyAs={0}
            hint="Excluding VAT. It suggests the price of a booking."
          />
          <SelectField
            control={control}
            name="status"
            label="Status"
            options={STATUSES.filter(({ value }) => (value === 'rented') === rented)}
            disabled={rented}
            hint={rented ? 'This changes when the vehicle is returned.' : undefined}
          />
        </Section>
        <Section icon="construct-outline" title="Upkeep">
          <WholeNumberField control={control} name="mileage" label="Mileage" unit="km" emptyAs={0} />
          <DateField control={control} name="nextServiceDate" label="Next service" />
          <DateField control={control} name="insuranceExpiry" label="Insurance expiry" />
        </Section>
      </Card>
    </FormScreen>
  );
}

export function VehicleFormScreen({ route }: PageProps<'VehicleForm'>) {
  const draft = useDraft('vehicles', route.params ?? {});
  return draft.ready ? (
    <VehicleForm draft={draft} />
  ) : (
    <PendingPage title="Edit vehicle" error={draft.error} onRetry={draft.refresh} />
  );
}
