import { confirm } from '@/components/ui/dialogs';
import { api } from '@/lib/api/api';
import { invalidate, showError } from '@/lib/api/queryClient';
import { t } from '@/lib/i18n';

export interface BlockedEmployer {
  /** An institution's id, or the id of a block by name. */
  id: string;
  name: string;
}

/** Jobs and chats also say whether their institution is blocked. */
export function refreshBlocks(): Promise<void> {
  return invalidate('GET /me/blocks', 'GET /jobs', 'GET /jobs/:id', 'GET /conversations');
}

/** Asks, then lifts the block. Resolves with whether it was lifted; a failure is shown. */
export async function askToUnblock({ id, name }: BlockedEmployer): Promise<boolean> {
  const agreed = await confirm({
    icon: 'eye-outline',
    title: t('privacy.unblockTitle', { name }),
    message: t('privacy.unblockMessage'),
    confirmLabel: t('privacy.unblock'),
  });
  if (!agreed) return false;
  try {
    await api('DELETE /me/blocks/:institutionId', { params: { institutionId: id } });
    void refreshBlocks();
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}
