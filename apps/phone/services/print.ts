import { printAsync } from 'expo-print';
import type { DownloadedFile } from './documents';

/** iOS reports closing the print dialog as this error. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

export async function printFile({ uri }: DownloadedFile): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    if (!(error instanceof Error && 'code' in error && error.code === CANCELLED)) throw error;
  }
}
