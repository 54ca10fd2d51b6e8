import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { Page } from './Page';

interface Props {
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

/** Stands in for a page whose record has not loaded, or cannot. */
export function PendingPage({ title, error, onRetry }: Props) {
  return (
    <Page title={title}>{error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />}</Page>
  );
}
