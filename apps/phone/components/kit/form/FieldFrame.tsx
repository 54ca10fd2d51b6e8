import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../Text';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  disabled?: boolean;
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: Props) {
  return (
    <View className="gap-1.5">
      {/* The control carries the same label, so a screen reader would say it twice. */}
      <Text variant="label" aria-hidden className="px-1">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" tone="danger" role="alert" aria-live="polite" className="px-1">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
