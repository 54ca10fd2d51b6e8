import { CHECKLIST_POINTS } from '@fleet/domain';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { ChipRow } from '../kit/ChipRow';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import type { InspectionForm } from './inspection-form';
import { CHECKLIST_LABELS } from './wording';

const VERDICTS = [
  { value: 'ok', label: 'OK' },
  { value: 'issue', label: 'Issue' },
] as const;

export function ChecklistSection({ form }: { form: InspectionForm }) {
  return (
    <Section icon="checkbox-outline" title="Checklist">
      <View className="gap-1">
        {CHECKLIST_POINTS.map((point) => (
          <Controller
            key={point}
            control={form.control}
            name={`checklist.${point}`}
            render={({ field: { value, onChange } }) => (
              <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Text variant="strong" tone={value === 'issue' ? 'warning' : undefined} aria-hidden>
                  {CHECKLIST_LABELS[point]}
                </Text>
                <ChipRow
                  wrap
                  label={CHECKLIST_LABELS[point]}
                  options={VERDICTS}
                  value={value}
                  onChange={onChange}
                />
              </View>
            )}
          />
        ))}
      </View>
    </Section>
  );
}
