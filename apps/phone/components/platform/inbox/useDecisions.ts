import type { Review, ReviewOption, ReviewResolved } from '@fleet/domain';
import { useState } from 'react';
import { useDialogs } from '@/components/kit/useDialogs';
import { useOnline } from '@/hooks/useOnline';
import { asApiError } from '@/services/api-error';
import { useJoins } from '../useJoins';

export interface Decision {
  reviewId: string;
  choice: string;
}

/** Sends decisions one at a time, asks first about the weighty ones, and offers Undo where there is one. */
export function useDecisions(refresh: () => Promise<void>) {
  const { call } = useOnline();
  const { attempt, confirm, notify } = useDialogs();
  const joins = useJoins();
  const [sending, setSending] = useState<Decision | null>(null);

  function announce({ joinIds, mergeId }: ReviewResolved) {
    if (joinIds.length > 0) return joins.announce(joinIds);
    if (!mergeId) return notify('Done');
    const undo = () => call('POST', `/client-merges/${mergeId}/undo`, { what: 'Undoing a merge' });
    notify('Clients merged', { label: 'Undo', onPress: () => attempt(undo, 'They are two clients again') });
  }

  async function send({ reviewId, choice }: Decision) {
    try {
      const path = `/reviews/${encodeURIComponent(reviewId)}/resolve`;
      announce(await call<ReviewResolved>('POST', path, { body: { choice }, what: 'Deciding this' }));
    } catch (error) {
      if (asApiError(error).status !== 404) throw error;
      notify('Someone has already dealt with this');
      await refresh();
    }
  }

  async function decide(review: Review, { choice, label, tone }: ReviewOption) {
    const danger = tone === 'danger';
    const message = review.explanation;
    const mustAsk = danger || review.count > 1;
    if (
      mustAsk &&
      !(await confirm({ title: review.title, message, confirmLabel: label, cancelLabel: 'Not now', danger }))
    )
      return;
    const decision = { reviewId: review.id, choice };
    setSending(decision);
    await attempt(() => send(decision));
    setSending(null);
  }

  return { decide, sending };
}
