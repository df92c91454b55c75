import type { PasswordLink } from '@art-jobs/contract/moderation/schemas';
import { confirm } from '@/components/ui/dialogs';
import { usePublicLink } from '@/lib/api/useServerConfig';
import { t } from '@/lib/i18n';
import { copyText } from '@/lib/platform/clipboard';

/** Shows a one-time link, which the server cannot show again, and offers to copy it. */
export function usePasswordLinkDialog(): (issued: PasswordLink) => Promise<void> {
  const publicLink = usePublicLink();
  return async ({ user, token }) => {
    const link = publicLink(`/reset/${token}`);
    const wantsCopy = await confirm({
      icon: 'key-outline',
      title: t('admin.users.linkTitle', { name: user.displayName }),
      message: `${t('admin.users.linkMessage')}\n\n${link}`,
      confirmLabel: t('common.copy'),
      cancelLabel: t('common.close'),
    });
    if (wantsCopy) await copyText(link);
  };
}
