import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { ErrorState, Screen } from './ui';

/** Replaces a tree that threw during render. Retry mounts it again from the first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
