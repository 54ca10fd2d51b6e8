import { EmptyState } from './EmptyState';
import { messageOf } from './message-of';

interface Props {
  error: unknown;
  title?: string;
  onRetry?: () => unknown;
}

export function ErrorState({ error, title = 'Could not load this', onRetry }: Props) {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={title}
      message={messageOf(error)}
      action={onRetry && { label: 'Try again', icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}
