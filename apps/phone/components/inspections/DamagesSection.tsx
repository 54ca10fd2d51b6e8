import { MOST_DAMAGES, type InspectionKind } from '@fleet/domain';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../kit/Button';
import { SelectField } from '../kit/form/SelectField';
import { TextField } from '../kit/form/TextField';
import { IconButton } from '../kit/IconButton';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import { useDialogs } from '../kit/useDialogs';
import type { InspectionForm } from './inspection-form';
import { PhotosField } from './PhotosField';
import type { PhotoPicker } from './usePhotoPicker';
import { DAMAGE_ZONES } from './wording';

const ZONE_OPTIONS = DAMAGE_ZONES.map((zone) => ({ value: zone, label: zone }));

interface Props {
  form: InspectionForm;
  kind: InspectionKind;
  picker: PhotoPicker;
}

export function DamagesSection({ form, kind, picker }: Props) {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'damages' });
  const { confirm } = useDialogs();

  async function removeDamage(index: number) {
    const { description, photos } = form.getValues(`damages.${index}`);
    const isBlank = !description && photos.length === 0;
    const question = {
      title: `Remove damage ${index + 1}?`,
      message: 'Its description and photos go with it.',
      confirmLabel: 'Remove',
      danger: true,
    };
    if (isBlank || (await confirm(question))) remove(index);
  }

  return (
    <Section icon="camera-outline" title={kind === 'return' ? 'New damage' : 'Damage'}>
      {fields.length === 0 && <Text tone="neutral">None noted.</Text>}
      {fields.map(({ id }, index) => (
        <View
          key={id}
          role="group"
          aria-label={`Damage ${index + 1}`}
          className="gap-3 border-t border-line pb-2 pt-2"
        >
          <View className="flex-row items-center justify-between">
            <Text variant="strong">Damage {index + 1}</Text>
            <IconButton
              plain
              icon="trash-outline"
              tone="danger"
              label={`Remove damage ${index + 1}`}
              // Photos being prepared find their damage by its place in the list.
              disabled={picker.preparing}
              onPress={() => removeDamage(index)}
            />
          </View>
          <SelectField
            control={control}
            name={`damages.${index}.zone`}
            label="Zone"
            placeholder="Where is it?"
            options={ZONE_OPTIONS}
          />
          <TextField
            control={control}
            name={`damages.${index}.description`}
            label="Description"
            placeholder="Scratch, 10 cm, on the door"
            multiline
          />
          <PhotosField form={form} damageIndex={index} picker={picker} />
        </View>
      ))}
      {fields.length < MOST_DAMAGES ? (
        <Button
          variant="secondary"
          icon="add"
          label="Add damage"
          onPress={() => append({ zone: '', description: '', photos: [] }, { shouldFocus: false })}
        />
      ) : (
        <Text variant="caption">An inspection holds at most {MOST_DAMAGES} damages.</Text>
      )}
    </Section>
  );
}
