import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import Logo from '../Logo';
import Button from '../controls/Button';
import GradientHeader from '../layout/GradientHeader';
import Screen from '../layout/Screen';
import EmptyState from './EmptyState';

function CrashView({ onReset }) {
  const { t } = useTranslation('errors');
  return (
    <Screen>
      <GradientHeader leading={<Logo />} />
      <EmptyState
        isScrollable
        title={t('crash.title')}
        message={t('crash.message')}
        action={<Button label={t('crash.action')} onPress={onReset} />}
      />
    </Screen>
  );
}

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
    return this.state.hasError ? <CrashView onReset={this.handleReset} /> : this.props.children;
  }
}
