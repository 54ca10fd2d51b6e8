import type { Inspection, NewInspection } from '@fleet/domain';
import { useState } from 'react';
import { useWrites, type NewPhoto } from '@/hooks/useWrites';
import { Card } from '../kit/Card';
import { FormScreen } from '../kit/form/FormScreen';
import { useZodForm } from '../kit/form/useZodForm';
import { Notice } from '../kit/Notice';
import { useDialogs } from '../kit/useDialogs';
import { ChecklistSection } from './ChecklistSection';
import { DamagesSection } from './DamagesSection';
import {
  blankValues,
  inspectionFormSchema,
  mileageDoubt,
  photosOf,
  valuesOf,
  type Handover,
  type InspectionValues,
} from './inspection-form';
import { InspectionCard } from './InspectionCard';
import { LateReturnNotice } from './LateReturnNotice';
import { ReadingsSection } from './ReadingsSection';
import { StartWarnings } from './StartWarnings';
import { usePhotoPicker } from './usePhotoPicker';
import { INSPECTION_LOOK } from './wording';

/** An inspection from "Not saved". */
export interface Correction {
  unsavedId: string;
  inspection: NewInspection;
  photos: NewPhoto[];
  reason: string;
}

interface Props {
  handover: Handover;
  caption: string;
  /** To compare a return with. */
  checkout?: Inspection;
  correction?: Correction;
  onSaved: () => void;
}

const NEXT_STEPS = {
  checkout: { from: 'confirmed', label: 'Save and start' },
  return: { from: 'active', label: 'Save and complete' },
} as const;

export function InspectionEditor({ handover, caption, checkout, correction, onSaved }: Props) {
  const { booking, kind } = handover;
  const { saveInspection } = useWrites();
  const { confirm, notify } = useDialogs();
  const picker = usePhotoPicker();
  const [movesBookingOn] = useState(booking.status === NEXT_STEPS[kind].from);
  const form = useZodForm(
    inspectionFormSchema(handover),
    correction ? valuesOf(correction.inspection, correction.photos) : blankValues(handover),
  );

  async function save(values: InspectionValues) {
    if (picker.preparing) throw new Error('Photos are still being prepared. Save again in a moment.');
    const doubt = mileageDoubt(handover, values.mileage);
    const question = {
      title: 'Is this mileage right?',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Correct it',
    };
    if (doubt && !(await confirm({ ...question, message: doubt }))) return;

    const damages = values.damages.map(({ photos, ...damage }) => damage);
    const { queued } = await saveInspection(
      { ...values, damages, bookingId: booking.id, kind, at: correction?.inspection.at },
      photosOf(values),
      { unsavedId: correction?.unsavedId },
    );
    if (queued) notify('Saved on this device. It will be sent once you are online.');
    onSaved();
  }

  return (
    <FormScreen
      title={INSPECTION_LOOK[kind].label}
      caption={caption}
      form={form}
      onSubmit={save}
      submitLabel={movesBookingOn ? NEXT_STEPS[kind].label : 'Save inspection'}
    >
      {correction && (
        <Notice kind="error" title="This inspection was not saved" message={correction.reason} />
      )}
      {kind === 'checkout' && movesBookingOn && <StartWarnings booking={booking} />}
      {kind === 'return' && !correction && <LateReturnNotice booking={booking} />}
      {checkout && <InspectionCard inspection={checkout} title="Noted at checkout" />}
      <Card sections>
        <ReadingsSection form={form} handover={handover} checkout={checkout} />
        <ChecklistSection form={form} />
        <DamagesSection form={form} kind={kind} picker={picker} />
      </Card>
    </FormScreen>
  );
}
