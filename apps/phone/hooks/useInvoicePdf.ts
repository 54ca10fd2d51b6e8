import type { Invoice } from '@fleet/domain';
import { useEffect, useState } from 'react';
import { asApiError, type ApiError } from '@/services/api-error';
import type { DownloadedFile } from '@/services/documents';
import { shareFile } from '@/services/downloads';
import { printFile } from '@/services/print';
import { useOnline } from './useOnline';
import { useSyncStatus } from './useSyncStatus';

const WHAT = 'Getting the PDF';

/** An invoice's PDF, fetched once, and again when the invoice is voided or the connection returns. */
export function useInvoicePdf({ pdfPath, number, status }: Invoice) {
  const { download } = useOnline();
  const { online } = useSyncStatus();
  const name = `${number}${status === 'void' ? '-void' : ''}.pdf`;
  const [outcome, setOutcome] = useState<{ name: string; file?: DownloadedFile; error?: ApiError }>();
  const [tries, setTries] = useState(0);
  const { file, error } = outcome?.name === name ? outcome : { file: undefined, error: undefined };
  const [wasOnline, setWasOnline] = useState(online);

  function retry() {
    setOutcome(undefined);
    setTries((count) => count + 1);
  }

  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && error?.unreachable) retry();
  }

  useEffect(() => {
    let isCurrent = true;
    download(pdfPath, { name, what: WHAT }).then(
      (fetched) => isCurrent && setOutcome({ name, file: fetched }),
      (thrown) => isCurrent && setOutcome({ name, error: asApiError(thrown) }),
    );
    return () => void (isCurrent = false);
  }, [download, pdfPath, name, tries]);

  const held = async () => file ?? download(pdfPath, { name, what: WHAT });
  return {
    file,
    error,
    retry,
    share: async () => shareFile(await held()),
    print: async () => printFile(await held()),
  };
}
export type InvoicePdf = ReturnType<typeof useInvoicePdf>;
