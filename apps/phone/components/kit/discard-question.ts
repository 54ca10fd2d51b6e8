export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};
