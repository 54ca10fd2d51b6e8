import { useWarningsCheck } from '@/hooks/useClientWarnings';
import { useDialogs } from '../kit/useDialogs';

/** Gives whether a rental may go ahead, asking first if its client is marked do not rent or linked to a mark. */
export function useGoAhead() {
  const check = useWarningsCheck();
  const { confirm } = useDialogs();

  return async ({ clientId, end }: { clientId: string; end: string }, step: 'Book' | 'Start') => {
    const warnings = await check(clientId, end);
    const gravest = warnings.find((warning) => warning.needsConfirmation);
    if (!gravest) return true;
    return confirm({
      title: gravest.title,
      message: warnings.map(({ message }) => message).join('\n\n'),
      confirmLabel: `${step} anyway`,
      danger: true,
    });
  };
}
