import { createContext, use } from 'react';
import type { ButtonProps } from './Button';

export interface Question<Value> {
  title: string;
  message?: string;
  choices: readonly { value: Value; label: string; variant?: ButtonProps['variant'] }[];
  cancelLabel?: string;
}

interface Confirmation extends Omit<Question<never>, 'choices'> {
  confirmLabel: string;
  danger?: boolean;
}

export interface Dialogs {
  /** Null when the question is dismissed. */
  choose: <const Value>(question: Question<Value>) => Promise<Value | null>;
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  /** A snackbar. */
  notify: (message: string, action?: { label: string; onPress: () => void }) => void;
  /** Runs an action, shows its error if it throws, and says whether it succeeded. */
  attempt: (action: () => unknown, successMessage?: string) => Promise<boolean>;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error('useDialogs needs a DialogsProvider above it.');
  return dialogs;
}
