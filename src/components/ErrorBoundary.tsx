import { Component, type ComponentType, type ReactNode } from 'react';

export interface FallbackProps {
  onReset(): void;
}

interface ErrorBoundaryProps {
  children: ReactNode;
  Fallback: ComponentType<FallbackProps>;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    const { children, Fallback } = this.props;
    if (this.state.hasFailed) {
      return <Fallback onReset={() => this.setState({ hasFailed: false })} />;
    }
    return children;
  }
}
