import { counted } from '@fleet/domain';
import { useDialogs } from '@/components/kit/useDialogs';
import { useOnline } from '@/hooks/useOnline';
import { JOIN_RULE } from './wording';

/** The question before "same rental", and the way back from it. */
export function useJoins() {
  const { call } = useOnline();
  const { attempt, confirm, notify } = useDialogs();

  const undo = (joinIds: string[]) =>
    attempt(async () => {
      for (const id of [...joinIds].reverse())
        await call('POST', `/booking-joins/${id}/undo`, { what: 'Undoing a join' });
    }, 'The bookings are separate again');

  return {
    undo,
    mayJoin: (pairs = 1) =>
      confirm({
        title: pairs === 1 ? 'Join them as one rental?' : `Join all ${counted(pairs, 'pair')}?`,
        message: JOIN_RULE,
        confirmLabel: pairs === 1 ? 'Join' : 'Join all',
      }),
    announce: (joinIds: string[]) =>
      notify(joinIds.length === 1 ? 'Joined as one rental' : `${counted(joinIds.length, 'pair')} joined`, {
        label: 'Undo',
        onPress: () => void undo(joinIds),
      }),
  };
}
