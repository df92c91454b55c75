import type { Job } from '@art-jobs/contract/jobs/schemas';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatCity } from '@/lib/format/city';
import { useTranslation } from '@/lib/i18n';
import { Salary } from './Salary';

interface JobHeadlineProps {
  job: Pick<Job, 'title' | 'salaryMin' | 'salaryMax' | 'city' | 'type' | 'state'>;
  /** What leads the line of city and type: the institution, or the discipline. */
  byline: string;
  /** Beside the title. */
  badge?: ReactNode;
  /** Beside the salary. */
  date?: string;
  /** Beside the byline. */
  mark?: ReactNode;
}

/** The top of every card that stands for a job. */
export function JobHeadline({ job, byline, badge, date, mark }: JobHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const isClosed = job.state === 'closed';
  return (
    <View className="gap-0.5">
      <View className="flex-row items-start gap-2">
        <Text variant="heading" tone={isClosed ? 'muted' : 'ink'} className="flex-1">
          {job.title}
        </Text>
        <View className="max-w-[50%] pt-0.5">{badge}</View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Salary range={job} faded={isClosed} />
        {date ? (
          <Text variant="caption" tone="muted">
            {date}
          </Text>
        ) : null}
      </View>
      <View className="flex-row flex-wrap items-start gap-x-2 gap-y-1">
        <Text tone="muted" className="shrink grow basis-3/5">
          {[byline, formatCity(job.city), t(`jobType.${job.type}`)].join(' · ')}
        </Text>
        {mark}
      </View>
    </View>
  );
}
