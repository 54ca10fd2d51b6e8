import { useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { Button } from '../kit/Button';
import { useDialogs } from '../kit/useDialogs';

export function ExportReport({ month }: { month: string }) {
  const { share } = useOnline();
  const { attempt } = useDialogs();
  const [busy, setBusy] = useState(false);
  const shareReport = async () => {
    setBusy(true);
    await attempt(() =>
      share('/finance/pdf', { name: `report-${month}.pdf`, query: { month }, what: 'Exporting a report' }),
    );
    setBusy(false);
  };
  return <Button icon="share-outline" label="Export monthly report" busy={busy} onPress={shareReport} />;
}
