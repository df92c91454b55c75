import type { SeekerChange } from '@art-jobs/contract/seekers/inputs';
import type { OwnPortfolio, WorkItem } from '@art-jobs/contract/seekers/portfolio';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api/api';
import { invalidate, queryClient } from '@/lib/api/queryClient';
import { getApiData, setApiData, useApiQuery } from '@/lib/api/useApiQuery';
import { saveProfile } from '@/lib/session/lifecycle';
import { refreshMe } from '@/lib/session/profile';
import { useSession } from '@/stores/session';

const ROUTE = 'GET /me/portfolio';

export function useOwnPortfolio(): UseQueryResult<OwnPortfolio> {
  return useApiQuery(ROUTE, {}, { persist: true });
}

/** After a save. The account is read too, since it holds her photo and when she last updated. */
export async function refreshPortfolio(): Promise<void> {
  await Promise.allSettled([invalidate(ROUTE), refreshMe()]);
}

export async function changeSeeker(change: SeekerChange): Promise<void> {
  const seeker = await api('PATCH /me/seeker', { body: change });
  // Taken from the reply, so that the visibility switch is true even if the next read fails.
  const me = useSession.getState().session?.profile;
  if (me) await saveProfile({ ...me, seeker });
  await refreshPortfolio();
}

/** Shows a change before the server's copy is read again. */
export function showInPortfolio(change: (current: OwnPortfolio) => Partial<OwnPortfolio>): void {
  // An answer that is still on its way would undo the change.
  void queryClient.cancelQueries({ queryKey: [ROUTE] });
  const current = getApiData(ROUTE, {});
  if (current) setApiData(ROUTE, {}, { ...current, ...change(current) });
}

/** Shows the new order at once, and the old one again if the save fails. */
export function useReorderWorks(): (works: WorkItem[]) => void {
  const { mutate } = useMutation({
    // Saves run one after another, so the last drag wins.
    scope: { id: 'work-order' },
    mutationFn: (works: WorkItem[]) =>
      api('PUT /me/works/order', { body: { ids: works.map(({ id }) => id) } }),
    onMutate(works) {
      const before = getApiData(ROUTE, {})?.works;
      showInPortfolio(() => ({ works }));
      return before;
    },
    onError(_error, _works, before) {
      if (before) showInPortfolio(() => ({ works: before }));
      void invalidate(ROUTE);
    },
  });
  return mutate;
}
