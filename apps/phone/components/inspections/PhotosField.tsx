import { PHOTO_LIMITS } from '@fleet/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Linking, Pressable, View } from 'react-native';
import { palette } from '@/theme/palette';
import { Button } from '../kit/Button';
import { Columns } from '../kit/Columns';
import { FieldFrame } from '../kit/form/FieldFrame';
import { Icon } from '../kit/Icon';
import { Notice } from '../kit/Notice';
import { useDialogs } from '../kit/useDialogs';
import type { InspectionForm } from './inspection-form';
import { PhotoStrip } from './PhotoStrip';
import type { PhotoPicker, PhotoSource } from './usePhotoPicker';

interface Props {
  form: InspectionForm;
  damageIndex: number;
  picker: PhotoPicker;
}

function RemoveCorner({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-70"
    >
      <View className="h-7 w-7 items-center justify-center rounded-full bg-page">
        <Icon name="close" size={16} color={palette.ink} />
      </View>
    </Pressable>
  );
}

export function PhotosField({ form, damageIndex, picker }: Props) {
  const name = `damages.${damageIndex}.photos` as const;
  const { field, fieldState } = useController({ control: form.control, name });
  const { attempt } = useDialogs();
  const [problem, setProblem] = useState('');
  const [lastSource, setLastSource] = useState<PhotoSource>();

  async function add(source: PhotoSource) {
    setLastSource(source);
    const picked = await picker.pick(source, field.value.length);
    setProblem(picked.problem);
    if (picked.uris.length > 0) field.onChange([...form.getValues(name), ...picked.uris]);
  }

  function remove(uri: string) {
    setProblem('');
    field.onChange(field.value.filter((other) => other !== uri));
  }

  const sourceButton = (source: PhotoSource) => ({
    compact: true,
    variant: 'secondary' as const,
    busy: picker.preparing && lastSource === source,
    disabled: picker.preparing,
    onPress: () => add(source),
  });

  return (
    <FieldFrame
      label={`Photos · ${field.value.length} of ${PHOTO_LIMITS.perDamage}`}
      error={problem || fieldState.error?.message}
    >
      <PhotoStrip
        subject={`Damage ${damageIndex + 1}`}
        photos={field.value.map((uri, index) => ({
          key: uri,
          uri,
          corner: <RemoveCorner label={`Remove photo ${index + 1}`} onPress={() => remove(uri)} />,
        }))}
      />
      <Columns>
        <Button icon="camera-outline" label="Camera" {...sourceButton('camera')} />
        <Button icon="images-outline" label="Library" {...sourceButton('library')} />
      </Columns>
      {picker.cameraRefused && lastSource && (
        <Notice
          kind="warning"
          title="Camera access is off"
          message="Choose photos from your library, or allow the camera in your phone’s settings."
          action={{ label: 'Open settings', onPress: () => attempt(() => Linking.openSettings()) }}
        />
      )}
    </FieldFrame>
  );
}
