import { readAmount } from '@fleet/domain';
import type { FieldValues } from 'react-hook-form';
import { NumberField, type NumberFieldProps } from './NumberField';

function read(text: string) {
  const reading = readAmount(text);
  return 'amount' in reading ? reading.amount : NaN;
}

function explain(text: string) {
  const reading = readAmount(text);
  const ambiguous = 'problem' in reading && reading.problem === 'ambiguous';
  return ambiguous
    ? 'This can be read two ways. Leave out the thousands mark, or use two decimals.'
    : undefined;
}

const MONEY = { read, explain, format: (amount: number) => amount.toFixed(2) };
const PERCENT = { read, explain, format: String };

/** Money, or a rate when `unit` is `%`. */
export function AmountField<Values extends FieldValues, Output>(props: NumberFieldProps<Values, Output>) {
  return <NumberField inputMode="decimal" notation={props.unit === '%' ? PERCENT : MONEY} {...props} />;
}
