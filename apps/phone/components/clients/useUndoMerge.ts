import { useOnline } from '@/hooks/useOnline';
import { useDialogs } from '../kit/useDialogs';

export function useUndoMerge() {
  const { call } = useOnline();
  const { attempt } = useDialogs();
  return (mergeId: string) =>
    attempt(
      () => call('POST', `/client-merges/${mergeId}/undo`, { what: 'Undoing a merge' }),
      'Merge undone',
    );
}
