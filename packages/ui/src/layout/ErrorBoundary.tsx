import { Component, type ReactNode } from "react";

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  renderFallback: (reset: () => void) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    const reset = (): void => this.setState({ hasError: false });
    return this.state.hasError ? this.props.renderFallback(reset) : this.props.children;
  }
}
