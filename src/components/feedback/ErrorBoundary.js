import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';

function RecoveryScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-pageBackground">
      <EmptyState
        icon="refresh-outline"
        title={t('recovery.title')}
        message={t('recovery.message')}
        actionLabel={t('recovery.action')}
        onAction={onRetry}
      />
    </View>
  );
}

/** Replaces its children with a recovery screen after a render error. Retrying mounts them anew. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
