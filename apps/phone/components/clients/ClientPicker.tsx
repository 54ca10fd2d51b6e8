import { fullName, type Client } from '@fleet/domain';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/kit/form/FieldFrame';
import { SelectField } from '@/components/kit/form/SelectField';
import { usePagedList, type LocalRules } from '@/hooks/usePagedList';

const BY_NAME: LocalRules<Client> = {
  filter: (client) => !client.archived,
  compare: (a, b) => a.lastName.localeCompare(b.lastName),
};

export function ClientPicker<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { items } = usePagedList('clients', {}, { local: BY_NAME });
  return (
    <SelectField
      {...props}
      options={items.map((client) => ({ value: client.id, label: fullName(client) }))}
    />
  );
}
