import { fullName } from '@fleet/domain';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useRecord } from '@/hooks/useRecord';
import { Button } from '../kit/Button';
import { FieldButton } from '../kit/form/FieldButton';
import { FieldFrame, type FieldProps } from '../kit/form/FieldFrame';
import { Sheet } from '../kit/Sheet';
import { ClientChoices } from './ClientChoices';
import { QuickClientForm } from './QuickClientForm';

function ClientSheet({ onPick, onClose }: { onPick: (id: string) => void; onClose: () => void }) {
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const [dirty, setDirty] = useState(false);

  return (
    <Sheet
      visible
      title={adding ? 'New client' : 'Choose a client'}
      dirty={adding && dirty}
      onClose={adding ? () => setAdding(false) : onClose}
      footer={
        !adding && (
          <Button variant="secondary" icon="person-add" label="New client" onPress={() => setAdding(true)} />
        )
      }
    >
      {adding ? (
        <QuickClientForm searched={query} onDone={onPick} onDirty={setDirty} />
      ) : (
        <ClientChoices query={query} onQuery={setQuery} onPick={({ id }) => onPick(id)} />
      )}
    </Sheet>
  );
}

/** A form field that holds a client's id. */
export function ClientPicker<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { control, name, label, hint, disabled } = props;
  const { field, fieldState } = useController({ control, name });
  const { record } = useRecord('clients', field.value || undefined);
  const [open, setOpen] = useState(false);
  const unnamed = field.value ? 'Chosen client' : '';

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <FieldButton
        label={label}
        text={record ? fullName(record) : unnamed}
        placeholder="Choose or add"
        icon="search"
        invalid={fieldState.invalid}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ClientSheet
          onClose={() => setOpen(false)}
          onPick={(id) => {
            field.onChange(id);
            setOpen(false);
          }}
        />
      )}
    </FieldFrame>
  );
}
