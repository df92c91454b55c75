import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/ui/dialogs';
import { ToastHost } from '@/components/ui/ToastHost';
import { queryClient } from '@/lib/api/queryClient';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigation } from './navigation/Navigation';
import { start } from './start';

export function App(): ReactElement | null {
  const [started, setStarted] = useState(false);
  useEffect(() => void start().then(() => setStarted(true)), []);
  if (!started) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="auto" />
        <ErrorBoundary>
          <Navigation />
        </ErrorBoundary>
        <DialogHost />
        <ToastHost />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
