import { useStore } from 'zustand';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { formatCity } from '@/lib/format/city';
import { useMe } from '@/stores/session';
import { useChatClient } from './accountClient';

const withCity = ({ title, city }: { title: string; city: string }): string =>
  `${title} · ${formatCity(city)}`;

/** The jobs that the inbox can be narrowed to: those of the known chats, and an employer's open ones. */
export function useInboxJobs(): { id: string; label: string }[] {
  const conversations = useStore(useChatClient().inbox.store, (state) => state.conversations);
  const { role, membership } = useMe();
  const open = usePagedQuery(
    'GET /me/jobs',
    { query: { state: 'open', limit: 100 } },
    { enabled: role === 'employer' && membership !== null, staleTime: 60_000 },
  );

  const labels = new Map<string, string>();
  for (const { job, side, institution } of conversations.values()) {
    if (job)
      labels.set(job.id, side === 'seeker' ? `${job.title} · ${institution.name}` : withCity(job));
  }
  for (const job of open.items ?? []) labels.set(job.id, withCity(job));
  return [...labels].map(([id, label]) => ({ id, label }));
}
