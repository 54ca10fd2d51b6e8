import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useDialogs } from '../kit/useDialogs';

/** Signs out, asking first when work on this device has not reached the server. */
export function useSignOut() {
  const { signOut } = useSession();
  const { pending, notSaved } = useSyncStatus();
  const { confirm, attempt } = useDialogs();
  const unsent = pending + notSaved;

  return async () => {
    const agreed =
      unsent === 0 ||
      (await confirm({
        title: `${unsent} ${unsent === 1 ? 'change has' : 'changes have'} not been sent`,
        message: 'Unsent work stays on this device, and nobody else sees it until you sign in here again.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        danger: true,
      }));
    if (agreed) await attempt(signOut);
  };
}
