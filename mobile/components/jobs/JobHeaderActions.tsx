import { publicJobPath } from '@art-jobs/contract/jobs/links';
import type { JobCard } from '@art-jobs/contract/jobs/schemas';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { usePublicLink } from '@/lib/api/useServerConfig';
import { useSavedMark } from '@/lib/features/jobs/useSavedMark';
import { formatSalary } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';
import { shareLink } from '@/lib/platform/shareLink';
import { useMe } from '@/stores/session';

/** Save and Share. */
export function JobHeaderActions({ job }: { job: JobCard }): ReactElement {
  const { t } = useTranslation();
  const { seeker } = useMe();
  const { saved, toggle } = useSavedMark(job);
  const publicLink = usePublicLink();
  const isOpen = job.state === 'open';
  const summary = [job.title, formatSalary(job), job.institution.name].join(' · ');
  return (
    <>
      {(saved || (seeker && isOpen && !job.own)) && (
        <IconButton
          icon={saved ? 'bookmark' : 'bookmark-outline'}
          color={saved ? 'link' : 'ink'}
          label={t(saved ? 'jobs.saved.remove' : 'jobs.saved.add')}
          onPress={toggle}
        />
      )}
      {isOpen && (
        <IconButton
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareLink(summary, publicLink(publicJobPath(job.id)))}
        />
      )}
    </>
  );
}
