/** What to tell the user about something that was thrown. */
export function messageOf(error: unknown): string {
  if (typeof error === 'string') return error;
  const hasMessage = typeof error === 'object' && error !== null && 'message' in error;
  return hasMessage ? String(error.message) : 'Something went wrong. Try again.';
}
