import { Component } from "react";
import { EmptyPlaceholder, Screen } from "@shared/components";

export class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.crashReporter.reportError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen glow="ember">
        <EmptyPlaceholder
          title="Something went wrong"
          message="Your drafts are safe."
          action={{ label: "Start again", onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
