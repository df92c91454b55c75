import { createElement, useEffect, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { ErrorState } from '@/components/ui/QueryState';
import { Spinner } from '@/components/ui/Spinner';
import { unanswered } from '@/lib/api/ApiError';
import { importDeferred } from './importDeferred';

type Deferred = Record<string, ComponentType<object> | undefined>;

export const useDeferred = create<{ parts?: Deferred; failed: boolean }>(() => ({ failed: false }));

export async function loadDeferred(): Promise<void> {
  if (useDeferred.getState().parts) return;
  useDeferred.setState({ failed: false });
  try {
    useDeferred.setState({ parts: (await importDeferred()) as unknown as Deferred });
  } catch (error) {
    console.error(error);
    useDeferred.setState({ failed: true });
  }
}

/** Stands for a screen of `app/deferred`, and loads that on first use. */
export function deferredScreen(name: string): ComponentType<object> {
  return function DeferredScreen(props): ReactElement {
    const { parts, failed } = useDeferred();
    useEffect(() => void loadDeferred(), []);
    const screen = parts?.[name];
    if (screen) return createElement(screen, props);
    return (
      <View className="flex-1 bg-page">
        {failed ? <ErrorState error={unanswered('offline')} onRetry={loadDeferred} /> : <Spinner />}
      </View>
    );
  };
}
