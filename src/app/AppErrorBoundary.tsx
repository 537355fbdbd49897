import { Component, type ReactNode } from 'react';
import { FatalErrorScreen } from './FatalErrorScreen';

/** Offers a restart of the component tree after a rendering error. */
export class AppErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FatalErrorScreen
        title="Something went wrong"
        message="Everything you saved is safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
