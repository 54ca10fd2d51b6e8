import type { FieldValues } from 'react-hook-form';
import { NumberField, type NumberFieldProps } from './NumberField';

const PLAIN_OR_IN_THOUSANDS = /^(\d+|[1-9]\d{0,2}([\s.,'’]\d{3})+)$/;

const WHOLE = {
  read: (text: string) => (PLAIN_OR_IN_THOUSANDS.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN),
  format: String,
};

export function WholeNumberField<Values extends FieldValues, Output>(
  props: NumberFieldProps<Values, Output>,
) {
  return <NumberField inputMode="numeric" notation={WHOLE} {...props} />;
}
