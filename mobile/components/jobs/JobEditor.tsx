import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { Screen } from '@/components/ui/Screen';
import { Steps } from '@/components/ui/Steps';
import { usePublishObstacle } from '@/lib/features/jobs/publishGate';
import { jobFormSteps, useJobForm, type JobFormOptions } from '@/lib/features/jobs/useJobForm';
import { useTranslation } from '@/lib/i18n';
import { useHardwareBack } from '@/lib/platform/useHardwareBack';
import { DetailsStep, PayStep, PreviewStep, RoleStep } from './JobFormSteps';
import { PublishGateNotice } from './PublishGateNotice';

const stepViews = { role: RoleStep, pay: PayStep, details: DetailsStep, preview: PreviewStep };

/** The stepped job form. It can be finished from any step, since an edit or a copy is often one field. */
export function JobEditor({ title, ...options }: JobFormOptions & { title: string }): ReactElement {
  const { t } = useTranslation();
  const { form, step, next, back, save, saving, isPublished } = useJobForm(options);
  useHardwareBack(back);
  const isGated = usePublishObstacle() !== undefined && !isPublished;
  const StepView = stepViews[step];
  const isLast = step === 'preview';

  const finish = {
    label: t(isPublished ? 'common.save' : 'jobs.form.publish'),
    disabled: isGated,
    loading: saving === 'finish',
    onPress: () => save('finish'),
  };
  return (
    <Screen
      // Each step starts from its top.
      key={step}
      title={title}
      onBack={back}
      actions={!isLast && <Button variant="ghost" size="small" {...finish} />}
      toolbar={
        <Steps
          labels={jobFormSteps.map((name) => t(`jobs.form.step.${name}`))}
          current={jobFormSteps.indexOf(step)}
        />
      }
      footer={
        <>
          {!isPublished && (
            <Button
              variant="outline"
              label={t('jobs.form.saveDraft')}
              loading={saving === 'draft'}
              onPress={() => save('draft')}
              className="flex-auto"
            />
          )}
          <Button
            {...(isLast ? finish : { label: t('common.next'), onPress: next })}
            className="shrink grow-[4]"
          />
        </>
      }
    >
      {isGated && (step === 'role' || isLast) && <PublishGateNotice />}
      {step === 'role' && <DraftNotice form={form} />}
      <StepView control={form.control} />
    </Screen>
  );
}
