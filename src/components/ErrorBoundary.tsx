import {Component, type ReactNode} from 'react';

import {ErrorState} from './ErrorState';
import {ScreenLayout} from './ScreenLayout';

/** Replaces `children` with a Retry screen after a render error. */
export class ErrorBoundary extends Component<{children: ReactNode}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenLayout>
        <ErrorState
          title="This screen could not be shown"
          message="Your lots, drafts and points are still on this device."
          onRetry={() => this.setState({hasError: false})}
        />
      </ScreenLayout>
    );
  }
}
