import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '@/components/kit/useDialogs';
import type { PlatformLink } from '@/hooks/usePlatformConnection';
import { resultOf } from '../wording';

/** Starts a sync and says what it brought. A failure or a long run shows on the connection's card. */
export function useSyncNow({ sync }: Pick<PlatformLink, 'sync'>) {
  const { navigate } = useNavigation();
  const { attempt, notify } = useDialogs();
  return () =>
    attempt(async () => {
      const run = await sync();
      if (run.status !== 'done') return;
      const details = { label: 'Details', onPress: () => navigate('SyncRun', { id: run.id }) };
      notify(
        resultOf(run),
        run.outcomes.some(({ outcome }) => outcome !== 'unchanged') ? details : undefined,
      );
    });
}
