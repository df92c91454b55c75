import type { ServerConfig } from '@art-jobs/contract/system';
import type { UseQueryResult } from '@tanstack/react-query';
import { serverOrigin } from '@/lib/platform/serverOrigin';
import { useApiQuery } from './useApiQuery';

export function useServerConfig(): UseQueryResult<ServerConfig> {
  return useApiQuery('GET /config', {}, { persist: true, staleTime: 10 * 60_000 });
}

/** Turns a path such as `/j/…` into a link that other people can open. */
export function usePublicLink(): (path: string) => string {
  const origin = useServerConfig().data?.publicUrl ?? serverOrigin;
  return (path) => origin.replace(/\/$/, '') + path;
}
