import { Component, type ReactNode } from 'react';
import CrashScreen from './CrashScreen';

interface Props {
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** Restarting remounts `children`, so a navigator inside it returns to its first screen. */
export default class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return (
        <CrashScreen onRestart={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}
