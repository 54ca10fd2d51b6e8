import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/kit/IconButton';
import { Text } from '@/components/kit/Text';
import type { Span, Zoom } from './span';

interface Props {
  span: Span;
  zoom: Zoom;
  showsToday: boolean;
  onStep: (steps: 1 | -1) => void;
  onToday: () => void;
  onZoom: (zoom: Zoom) => void;
}

const ZOOMS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function PeriodBar({ span, zoom, showsToday, onStep, onToday, onZoom }: Props) {
  return (
    <View className="flex-row items-center justify-between gap-1 py-1 pl-1.5 pr-gutter">
      <View className="max-w-64 flex-1 flex-row items-center">
        <IconButton plain icon="chevron-back" label={`Previous ${zoom}`} onPress={() => onStep(-1)} />
        <Pressable
          role="button"
          disabled={showsToday}
          onPress={onToday}
          className="-mx-2 min-h-11 flex-1 items-center justify-center active:opacity-70"
        >
          <Text variant="strong" aria-live="polite" className="text-center">
            {span.title}
          </Text>
          {!showsToday && (
            <Text variant="label" tone="primary">
              Go to today
            </Text>
          )}
        </Pressable>
        <IconButton plain icon="chevron-forward" label={`Next ${zoom}`} onPress={() => onStep(1)} />
      </View>
      <View role="radiogroup" aria-label="Period" className="flex-row">
        {ZOOMS.map(({ value, label }, place) => (
          <Pressable
            key={value}
            role="radio"
            aria-checked={value === zoom}
            onPress={() => onZoom(value)}
            className="min-h-11 justify-center active:opacity-70"
          >
            <View
              className={`min-h-9 justify-center border px-2.5 ${place === 0 ? 'rounded-l-full' : 'rounded-r-full'} ${value === zoom ? 'border-primary bg-primary' : 'border-line bg-card'}`}
            >
              <Text variant="label" tone={value === zoom ? 'onPrimary' : undefined}>
                {label}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
