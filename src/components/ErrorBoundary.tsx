import { Component, type ReactNode } from 'react';

interface Props {
  renderFallback(error: unknown, retry: () => void): ReactNode;
  children: ReactNode;
}

interface State {
  failure: { error: unknown } | null;
}

/** Replaces a tree that threw while rendering. Saved work is unaffected: it is in the database. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  render(): ReactNode {
    const { failure } = this.state;
    return failure
      ? this.props.renderFallback(failure.error, () => this.setState({ failure: null }))
      : this.props.children;
  }
}
