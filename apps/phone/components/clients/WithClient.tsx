import type { Client } from '@fleet/domain';
import { Fragment, type ReactNode } from 'react';
import { useRecord } from '@/hooks/useRecord';
import { PendingPage } from '../kit/PendingPage';

interface Props {
  id: string;
  /** The page's title while it waits. */
  title: string;
  children: (client: Client, refresh: () => Promise<void>) => ReactNode;
}

/** Draws a page once its client is at hand, and afresh if a merge leads the id to another. */
export function WithClient({ id, title, children }: Props) {
  const { record, error, refresh } = useRecord('clients', id);
  if (!record) return <PendingPage title={title} error={error} onRetry={refresh} />;
  return <Fragment key={record.id}>{children(record, refresh)}</Fragment>;
}
