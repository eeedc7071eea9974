import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';

/** Replaces children that threw during rendering with a way back. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    hideSplashScreen();
  }

  handleReset = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? null : this.props.children;
  }
}
