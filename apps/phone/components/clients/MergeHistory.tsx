import type { ClientMerge } from '@fleet/domain';
import { useFormat } from '@/hooks/useFormat';
import { useResource } from '@/hooks/useResource';
import { Button } from '../kit/Button';
import { SettingsGroup } from '../kit/SettingsGroup';
import { SettingsRow } from '../kit/SettingsRow';
import { useDialogs } from '../kit/useDialogs';
import { useUndoMerge } from './useUndoMerge';
import { joined } from './wording';

/** The records merged into a client, newest first. Only the newest can be undone. */
export function MergeHistory({ clientId }: { clientId: string }) {
  const { dayOf } = useFormat();
  const { confirm } = useDialogs();
  const undoMerge = useUndoMerge();
  const { data } = useResource<{ items: ClientMerge[] }>(`/clients/${clientId}/merges`);

  async function undo({ id, otherName }: ClientMerge) {
    const isSure = await confirm({
      title: 'Undo this merge?',
      message: `${otherName} becomes a separate client again, with the bookings and invoices they had. What was added since stays here.`,
      confirmLabel: 'Undo merge',
    });
    if (isSure) await undoMerge(id);
  }

  return (
    <SettingsGroup label="Merged into this client">
      {data?.items.map((merge) => (
        <SettingsRow
          key={merge.id}
          icon="git-merge-outline"
          tone="neutral"
          title={merge.otherName}
          caption={joined([dayOf(merge.at), merge.by, !merge.canUndo && 'undo the newer merge first'])}
          trailing={
            merge.canUndo && <Button compact variant="secondary" label="Undo" onPress={() => undo(merge)} />
          }
        />
      ))}
    </SettingsGroup>
  );
}
