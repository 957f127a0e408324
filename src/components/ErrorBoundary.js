import { Component } from "react";

// `renderFallback` receives {error, reload}.
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return this.props.renderFallback({ error, reload: () => this.setState({ error: null }) });
  }
}
