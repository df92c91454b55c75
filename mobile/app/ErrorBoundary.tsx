import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { queryClient } from '@/lib/api/queryClient';
import { reportCrash } from '@/lib/crashReports';
import { t } from '@/lib/i18n';

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  private readonly retry = (): void => {
    // Cached data may be what failed to draw, and would fail again.
    queryClient.removeQueries();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View className="flex-1 bg-page">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('failure.crashTitle')}
          message={t('failure.crashMessage')}
          action={{ label: t('common.retry'), onPress: this.retry }}
        />
      </View>
    );
  }
}
