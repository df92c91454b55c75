import type { Message } from '@art-jobs/contract/chat/messages';
import type { Card } from '@art-jobs/contract/chat/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/lib/api/queryClient';
import { useApiQuery } from '@/lib/api/useApiQuery';

type CardOf<Type> = Extract<Card, { type: Type }>;

const ROUTE = 'GET /messages/:id/card';

// A résumé and a contact are someone else's, and are checked anew whenever they are shown.
const caching = {
  image: { persist: true, staleTime: Infinity },
  job: { persist: true, staleTime: 60_000 },
  resume: {},
  contact: {},
};

/** What a message's ids mean to this reader now. */
export function useCard<Type extends Card['type']>({
  id,
  type,
}: Message & { type: Type }): UseQueryResult<CardOf<Type>> {
  const options = caching[type as Card['type']];
  return useApiQuery(ROUTE, { params: { id } }, options) as UseQueryResult<CardOf<Type>>;
}

export function forgetCard(id: string): void {
  queryClient.removeQueries({ queryKey: [ROUTE, { params: { id } }] });
}
