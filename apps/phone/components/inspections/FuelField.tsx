import Slider from '@react-native-community/slider';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { palette } from '@/theme/palette';
import { FieldFrame } from '../kit/form/FieldFrame';
import { IconButton } from '../kit/IconButton';
import type { InspectionForm } from './inspection-form';

const STEP = 5;
const RANGE = { minimumValue: 0, maximumValue: 100, step: STEP };

/** The buttons serve gloves and keyboards, which a slider does not. */
export function FuelField({ form, hint }: { form: InspectionForm; hint?: string }) {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: 'fuelPct' });
  const stepTo = (next: number) => onChange(Math.min(100, Math.max(0, next)));
  return (
    <FieldFrame label={`Fuel level · ${value}%`} hint={hint}>
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="remove"
          label="Less fuel"
          disabled={value === 0}
          onPress={() => stepTo(value - STEP)}
        />
        <Slider
          {...RANGE}
          aria-label="Fuel level"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={value}
          aria-valuetext={`${value}%`}
          value={value}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor={palette.primary}
          maximumTrackTintColor={palette.line}
          thumbTintColor={palette.ink}
          style={{ flex: 1, height: 44 }}
        />
        <IconButton
          icon="add"
          label="More fuel"
          disabled={value === 100}
          onPress={() => stepTo(value + STEP)}
        />
      </View>
    </FieldFrame>
  );
}
