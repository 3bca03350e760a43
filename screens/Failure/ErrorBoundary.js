import {Component} from 'react';

import {FailureScreen} from './FailureScreen';

/** Reports a render error through `onError`, and lets the reader mount `children` again. */
export class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <FailureScreen
        code="crash"
        onRetry={() => this.setState({hasFailed: false})}
      />
    );
  }
}
