import type { PublicRole } from '@art-jobs/contract/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { confirm } from '@/components/ui/dialogs';
import { api } from '@/lib/api/api';
import { t } from '@/lib/i18n';
import { saveFile } from '@/lib/platform/saveFile';
import { changeProfile } from '@/lib/session/profile';
import { useMe } from '@/stores/session';

interface Settings {
  /** Staff have no other role. */
  otherRole: PublicRole | undefined;
  switchRole: () => Promise<void>;
  notifications: boolean;
  setNotifications: (on: boolean) => void;
  downloadData: () => void;
  downloading: boolean;
}

const otherRoles = {
  seeker: 'employer',
  employer: 'seeker',
  consultant: undefined,
  admin: undefined,
} as const;

async function downloadData(): Promise<void> {
  const json = JSON.stringify(await api('GET /me/export'), null, 2);
  await saveFile('art-jobs-data.json', 'application/json', json);
}

export function useSettings(): Settings {
  const me = useMe();
  const otherRole = otherRoles[me.role];
  const change = useMutation({ mutationFn: changeProfile });
  const download = useMutation({ mutationFn: downloadData });
  return {
    otherRole,
    async switchRole() {
      const agreed = await confirm({
        icon: 'swap-horizontal',
        title: t(otherRole === 'seeker' ? 'account.switchToSeeker' : 'account.switchToEmployer'),
        message: t('account.switchMessage'),
        confirmLabel: t('account.switchConfirm'),
      });
      if (agreed) change.mutate({ role: otherRole });
    },
    notifications:
      (change.isPending ? change.variables.notifications : undefined) ?? me.notifications,
    setNotifications: (notifications) => change.mutate({ notifications }),
    downloadData: () => download.isPending || download.mutate(),
    downloading: download.isPending,
  };
}
