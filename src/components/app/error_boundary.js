import {Component} from 'react';

import {ErrorFallback} from './error_fallback';

// React has no hook for catching render errors.
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
