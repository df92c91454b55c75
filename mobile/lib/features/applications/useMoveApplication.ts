import type { Application } from '@art-jobs/contract/applications/schemas';
import { nextApplicationStates } from '@art-jobs/contract/applications/states';
import type { ApplicationState } from '@art-jobs/contract/vocabulary';
import { chooseAction, confirm } from '@/components/ui/dialogs';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { setApiData } from '@/lib/api/useApiQuery';
import { t } from '@/lib/i18n';
import { toast } from '@/stores/toast';
import { closeJob } from '../jobs/jobCommands';
import { refreshApplications, showApplicationChange } from './applicationCache';

type ApplicationRef = Pick<Application, 'id' | 'state'>;

const decisions = [
  { state: 'interview', icon: 'calendar-outline' },
  { state: 'hired', icon: 'checkmark-circle-outline' },
  { state: 'rejected', icon: 'close-circle-outline' },
] as const;

export function canDecide(state: ApplicationState): boolean {
  return nextApplicationStates(state, 'employer').length > 0;
}

interface ApplicationMoves {
  /** For the employer: offers the next states, and to close the job once it is filled. */
  decide: (application: ApplicationRef, seekerName: string) => Promise<void>;
  /** For the seeker. It asks first. */
  withdraw: (application: ApplicationRef, jobTitle: string) => Promise<void>;
  isMoving: boolean;
}

export function useMoveApplication(): ApplicationMoves {
  const { mutate, isPending } = useApiMutation('PATCH /applications/:id', {
    // The other side may have moved it first.
    onError: () => void refreshApplications(),
    onSuccess(moved) {
      const { id, state, job } = moved;
      setApiData('GET /applications/:id', { params: { id } }, moved);
      showApplicationChange(moved);
      if (state === 'withdrawn') return toast(t('applications.withdrawn'));
      toast(t('applications.applicants.moved', { state: t(`applications.state.${state}`) }));
      if (state !== 'hired' || !moved.headcountFilled) return;
      void closeJob(job, {
        icon: 'trophy-outline',
        title: t('applications.applicants.filledTitle'),
        message: t('applications.applicants.filledMessage', { title: job.title }),
        cancelLabel: t('applications.applicants.keepOpen'),
      });
    },
  });

  return {
    isMoving: isPending,
    async decide({ id, state: current }, name) {
      const allowed = nextApplicationStates(current, 'employer');
      const state = await chooseAction(
        name,
        decisions
          .filter((decision) => allowed.includes(decision.state))
          .map(({ state: value, icon }) => ({
            value,
            icon,
            label: t(`applications.applicants.move.${value}`),
            destructive: value === 'rejected',
          })),
      );
      if (!state) return;
      const confirmed =
        state === 'interview' ||
        (await confirm({
          title: t(`applications.applicants.confirm.${state}`, { name }),
          message: t('applications.applicants.final'),
          confirmLabel: t(`applications.applicants.move.${state}`),
          destructive: state === 'rejected',
        }));
      if (confirmed) mutate({ params: { id }, body: { state } });
    },
    async withdraw({ id }, title) {
      const confirmed = await confirm({
        destructive: true,
        title: t('applications.withdrawTitle'),
        message: t('applications.withdrawMessage', { title }),
        confirmLabel: t('applications.withdraw'),
      });
      if (confirmed) mutate({ params: { id }, body: { state: 'withdrawn' } });
    },
  };
}
