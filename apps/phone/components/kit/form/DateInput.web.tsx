import { browserFieldStyle } from './browser-field-style';
import type { DateInputProps } from './picker-props';

export function DateInput({ label, value, onChange, mode, invalid, disabled }: DateInputProps) {
  return (
    <input
      type={mode === 'date' ? 'date' : 'datetime-local'}
      // Without a limit, the year takes six digits before the cursor moves on.
      max={mode === 'date' ? '9999-12-31' : '9999-12-31T23:59'}
      aria-label={label}
      aria-invalid={invalid}
      disabled={disabled}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={browserFieldStyle({ invalid, disabled })}
    />
  );
}
