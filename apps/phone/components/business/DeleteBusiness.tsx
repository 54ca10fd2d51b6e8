import { businessDeletionSchema } from '@fleet/domain';
import { useState } from 'react';
import { useBusiness } from '@/hooks/useBusiness';
import { useSession } from '@/hooks/useSession';
import { Button } from '../kit/Button';
import { PasswordField } from '../kit/form/PasswordField';
import { SubmitButton } from '../kit/form/SubmitButton';
import { useSubmit } from '../kit/form/useSubmit';
import { useZodForm } from '../kit/form/useZodForm';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { Sheet } from '../kit/Sheet';

function DeletionForm() {
  const { name } = useBusiness();
  const { deleteBusiness } = useSession();
  const form = useZodForm(businessDeletionSchema, { password: '' });
  const submit = useSubmit(form, ({ password }) => deleteBusiness(password));
  return (
    <Screen>
      <Notice
        kind="warning"
        title="This cannot be undone"
        message={`Every vehicle, client, booking, photo and invoice of ${name} is deleted, for your staff too. Save the invoices that you must keep first.`}
      />
      <PasswordField control={form.control} name="password" label="Your password" />
      <SubmitButton
        control={form.control}
        variant="danger"
        icon="trash-outline"
        label="Delete everything"
        onPress={submit}
      />
    </Screen>
  );
}

export function DeleteBusiness() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="danger" icon="trash-outline" label="Delete business" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Delete business" onClose={() => setOpen(false)}>
        <DeletionForm />
      </Sheet>
    </>
  );
}
