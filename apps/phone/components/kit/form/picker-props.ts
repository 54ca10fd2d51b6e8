interface PickerProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
  disabled?: boolean;
}

/** The value is a day (`YYYY-MM-DD`) or a wall time (`YYYY-MM-DDTHH:mm`), and empty for none. */
export interface DateInputProps extends PickerProps {
  mode: 'date' | 'datetime';
  clearable?: boolean;
}

export interface SelectProps extends PickerProps {
  options: readonly { value: string; label: string }[];
  placeholder?: string;
}
