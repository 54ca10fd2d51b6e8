import { useWarningsCheck } from '@/hooks/useClientWarnings';
import { useDialogs } from '../kit/useDialogs';

/** Asks before a rental goes ahead against a warning. Each gives whether to go on. */
export function useGoAhead() {
  const check = useWarningsCheck();
  const { confirm } = useDialogs();

  async function ask({ clientId, end }: { clientId: string; end: string }, step: 'Book' | 'Start') {
    const warnings = await check(clientId, end);
    const [gravest] = warnings;
    // A licence can still be shown after booking, but not once the keys are gone.
    if (!gravest || (step === 'Book' && !gravest.needsConfirmation)) return true;
    return confirm({
      title: gravest.title,
      message: warnings.map(({ message }) => message).join('\n\n'),
      confirmLabel: `${step} anyway`,
      danger: gravest.needsConfirmation,
    });
  }

  return {
    mayBook: (rental: { clientId: string; end: string }) => ask(rental, 'Book'),
    mayStart: (rental: { clientId: string; end: string }) => ask(rental, 'Start'),
  };
}
