import { Component, type ReactNode } from 'react';
import { ErrorState } from '@/components/kit/ErrorState';
import { Page } from '@/components/kit/Page';

/** Keeps a fault in one screen from closing the app, and with it the sending of queued work. */
export class ScreenBoundary extends Component<{ children: ReactNode; inTab?: boolean }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    const message = (
      <ErrorState
        title="This screen stopped working"
        error="Everything you had saved is safe."
        onRetry={() => this.setState({ failed: false })}
      />
    );
    return this.props.inTab ? message : <Page title="Sorry">{message}</Page>;
  }
}
