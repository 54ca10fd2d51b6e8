/** Most desktop browsers have no share sheet, so the text goes to the clipboard. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  try {
    await navigator.clipboard.writeText(message);
    return 'copied';
  } catch {
    throw new Error('This browser does not let the app copy. Select the text and copy it yourself.');
  }
}
