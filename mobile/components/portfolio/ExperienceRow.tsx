import type { Experience } from '@art-jobs/contract/seekers/portfolio';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { formatMonth } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';

interface ExperienceRowProps {
  experience: Experience;
  onPress?: () => void;
}

export function ExperienceRow({ experience, onPress }: ExperienceRowProps): ReactElement {
  const { t } = useTranslation();
  const { kind, org, title, start, end } = experience;
  // parseISO reads a bare date as local time, so the month is the same in every time zone.
  const until = end ? formatMonth(parseISO(end)) : t('portfolio.present');
  return (
    <ListRow
      icon={kind === 'work' ? 'briefcase-outline' : 'school-outline'}
      title={org}
      subtitle={`${title}\n${formatMonth(parseISO(start))} – ${until}`}
      onPress={onPress}
    />
  );
}
