import { jobForm, payQuery } from '@art-jobs/contract/jobs/schemas';
import { limits } from '@art-jobs/contract/limits';
import { salaryProblems, type SalaryRange } from '@art-jobs/contract/salary';
import { parseSalary } from '@art-jobs/contract/typed';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { CityField } from '@/components/ui/form/CityField';
import { SalaryRangeField } from '@/components/ui/form/SalaryRangeField';
import { TextField } from '@/components/ui/form/TextField';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { JobFormValues } from '@/lib/features/jobs/useJobForm';
import { disciplineChoices, jobTypeChoices } from '@/lib/format/choices';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { JobCard } from './JobCard';
import { JobText } from './JobText';
import { PayChart } from './PayChart';

interface StepProps {
  control: Control<JobFormValues>;
}

export function RoleStep({ control }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('jobs.field.title')}
        placeholder={t('jobs.form.titleExample')}
      />
      <ChoiceField
        control={control}
        name="discipline"
        label={t('jobs.field.discipline')}
        options={disciplineChoices()}
      />
      <ChoiceField
        control={control}
        name="type"
        label={t('jobs.field.type')}
        options={jobTypeChoices()}
      />
      <CityField control={control} name="city" label={t('common.city')} />
      <TextField
        control={control}
        name="headcount"
        label={t('jobs.field.headcount')}
        inputMode="numeric"
      />
    </>
  );
}

function validRange(typedMin = '', typedMax = ''): SalaryRange | undefined {
  const range = { salaryMin: parseSalary(typedMin) ?? 0, salaryMax: parseSalary(typedMax) ?? 0 };
  return Object.values(salaryProblems(range, 'job')).some(Boolean) ? undefined : range;
}

export function PayStep({ control }: StepProps): ReactElement {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const kind = payQuery.safeParse(values).data;
  return (
    <>
      <Text tone="muted">{t('jobs.form.openSalary', { spread: limits.salary.spread })}</Text>
      <SalaryRangeField control={control} />
      {kind && <PayChart kind={kind} offered={validRange(values.salaryMin, values.salaryMax)} />}
      <TextField
        optional
        control={control}
        name="payNote"
        label={t('jobs.field.payNote')}
        placeholder={t('jobs.form.payNoteExample')}
      />
    </>
  );
}

export function DetailsStep({ control }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {(['description', 'requirements', 'address'] as const).map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          optional={name === 'address'}
          multiline={name !== 'address'}
          label={t(`jobs.field.${name}`)}
          placeholder={t(`jobs.form.${name}Example`)}
        />
      ))}
    </>
  );
}

export function PreviewStep({ control }: StepProps): ReactElement | null {
  const { t } = useTranslation();
  const { displayName, membership } = useMe();
  const job = jobForm.safeParse(useWatch({ control })).data;
  if (!job || !membership) return null;
  const { institution, title } = membership;
  const recruiter = {
    displayName,
    title,
    lastActive: 'today',
    replyRate: null,
    replyMinutes: null,
  } as const;
  return (
    <Section title={t('jobs.form.previewTitle')}>
      <JobCard
        job={{
          ...job,
          state: 'open',
          institution,
          recruiter,
          match: null,
          application: null,
          publishedAt: null,
        }}
      />
      <JobText job={job} />
    </Section>
  );
}
