import type { InstitutionSummary } from '@art-jobs/contract/institutions/summary';
import { jobForm, type Job, type JobForm } from '@art-jobs/contract/jobs/schemas';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { api } from '@/lib/api/api';
import { useSchemaForm, type SchemaForm } from '@/lib/forms/useSchemaForm';
import { t } from '@/lib/i18n';
import { haptic } from '@/lib/platform/haptics';
import { toast } from '@/stores/toast';
import { refreshOwnJobs } from './jobCommands';
import { showJobState } from './shownJobState';

/** `clientId` stays with the draft, so that saving again after a lost reply adds no second job. */
export type JobFormValues = Record<keyof JobForm | 'clientId', string>;

export const jobFormSteps = ['role', 'pay', 'details', 'preview'] as const;
type Step = (typeof jobFormSteps)[number];

const fieldsOf: Record<Step, (keyof JobForm)[]> = {
  role: ['title', 'discipline', 'type', 'city', 'headcount'],
  pay: ['salaryMin', 'salaryMax', 'payNote'],
  details: ['description', 'requirements', 'address'],
  preview: [],
};

/** To finish is to publish, or to save a job that has been published. */
type Intent = 'draft' | 'finish';

export interface JobFormOptions {
  institution: InstitutionSummary;
  /** The job that fills the fields. */
  source?: Job;
  /** Saving makes a new job, and leaves `source` alone. */
  isCopy?: boolean;
  onSaved: () => void;
}

interface SteppedJobForm {
  form: SchemaForm<JobFormValues>;
  step: Step;
  next: () => Promise<void>;
  /** Undefined on the first step. */
  back: (() => void) | undefined;
  save: (intent: Intent) => Promise<void>;
  saving: Intent | undefined;
  isPublished: boolean;
}

function startingValues({ institution, source }: JobFormOptions): JobFormValues {
  const given: Partial<Job> = source ?? {
    discipline: institution.disciplines[0],
    city: institution.city,
    type: 'fullTime',
    headcount: 1,
  };
  const typed = Object.values(fieldsOf)
    .flat()
    .map((field) => [field, String(given[field] ?? '')]);
  return { ...Object.fromEntries(typed), clientId: randomUUID() };
}

function firstStepWith(wrongFields: string[]): Step | undefined {
  return jobFormSteps.find((step) => fieldsOf[step].some((field) => wrongFields.includes(field)));
}

export function useJobForm(options: JobFormOptions): SteppedJobForm {
  const { source, isCopy, onSaved } = options;
  const edited = isCopy ? undefined : source;
  const isPublished = edited !== undefined && edited.state !== 'draft';
  const [defaults] = useState(() => startingValues(options));
  const [step, setStep] = useState<Step>('role');
  const [saving, setSaving] = useState<Intent>();
  // The same as `saving`, but known within the tap that starts a save.
  const intent = useRef<Intent>(undefined);

  async function send(fields: JobForm): Promise<void> {
    const state = intent.current === 'finish' && !isPublished ? 'open' : undefined;
    const job = await (edited
      ? api('PATCH /jobs/:id', { params: { id: edited.id }, body: { ...fields, state } })
      : api('POST /jobs', { body: { ...fields, state, clientId: form.getValues('clientId') } }));
    haptic('success');
    toast(
      isPublished
        ? t('common.saved')
        : t(`jobs.mine.done.${job.state === 'draft' ? 'draft' : 'published'}`),
    );
    showJobState(job.state);
    void refreshOwnJobs();
    onSaved();
  }

  const form = useSchemaForm({
    schema: jobForm,
    defaults,
    draft: `job:${isCopy ? 'copy:' : ''}${source?.id ?? 'new'}`,
    onSubmit: send,
    onInvalid: (fields) => setStep(firstStepWith(fields) ?? step),
  });

  const move = (by: number): void => setStep(jobFormSteps[jobFormSteps.indexOf(step) + by] ?? step);
  return {
    form,
    step,
    saving,
    isPublished,
    back: step === 'role' ? undefined : () => move(-1),
    async next() {
      if (await form.trigger(fieldsOf[step], { shouldFocus: true })) move(1);
      else haptic('error');
    },
    async save(chosen) {
      if (intent.current) return;
      intent.current = chosen;
      setSaving(chosen);
      await form.submit();
      intent.current = undefined;
      setSaving(undefined);
    },
  };
}
