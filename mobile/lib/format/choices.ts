import {
  disciplines,
  jobTypes,
  type Discipline,
  type JobType,
} from '@art-jobs/contract/vocabulary';
import type { Choice } from '@/components/ui/ChoiceChips';
import { t } from '@/lib/i18n';

export function disciplineChoices(): Choice<Discipline>[] {
  return disciplines.map((value) => ({ value, label: t(`discipline.${value}`) }));
}

export function jobTypeChoices(): Choice<JobType>[] {
  return jobTypes.map((value) => ({ value, label: t(`jobType.${value}`) }));
}

/** For a filter: the same choices after "Any". */
export function orAny<Value>(choices: Choice<Value>[]): Choice<Value | undefined>[] {
  return [{ value: undefined, label: t('common.any') }, ...choices];
}
