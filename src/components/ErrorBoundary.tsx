import {Component} from 'react';
import type {PropsWithChildren, ReactNode} from 'react';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError(error: unknown): void;
  /** `remountChildren` renders the children again, with their initial state. */
  renderFallback(remountChildren: () => void): ReactNode;
}

/** A class, because React has no hook that catches a rendering error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({hasError: false}))
      : this.props.children;
  }
}
