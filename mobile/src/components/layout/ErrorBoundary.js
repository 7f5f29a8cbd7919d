import { Component } from 'react';
import { EmptyState } from '../data';

/** When its children throw, shows `fallback`, or else an offer to start again. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    if (this.props.fallback !== undefined) return this.props.fallback;
    return (
      <EmptyState
        tone="danger"
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your drafts are still saved on this device."
        action={{ title: 'Start again', onPress: () => this.setState({ hasFailed: false }) }}
      />
    );
  }
}
