import type { Side } from '@art-jobs/contract/chat/vocabulary';
import { api } from '@/lib/api/api';
import { setApiData, useApiQuery } from '@/lib/api/useApiQuery';
import { useTranslation } from '@/lib/i18n';

interface QuickReplies {
  /** The saved replies, or the suggestions. */
  data: string[] | undefined;
  isCustom: boolean;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
  suggestions: string[];
  /** Null restores the suggestions. */
  save: (replies: string[] | null) => Promise<void>;
}

export function useQuickReplies(side: Side): QuickReplies {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = useApiQuery(
    'GET /me/quick-replies',
    {},
    { persist: true },
  );
  const suggestions = Object.values(t(`chat.replies.${side}`, { returnObjects: true }));
  return {
    data: data && (data[side] ?? suggestions),
    isCustom: Boolean(data?.[side]),
    error,
    isFetching,
    refetch,
    suggestions,
    async save(replies) {
      const saved = await api('PATCH /me/quick-replies', { body: { [side]: replies } });
      setApiData('GET /me/quick-replies', {}, saved);
    },
  };
}
