import type { Profile } from '@art-jobs/contract/accounts/schemas';
import { seekerStatuses } from '@art-jobs/contract/vocabulary';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { CityField } from '@/components/ui/form/CityField';
import { SalaryRangeField } from '@/components/ui/form/SalaryRangeField';
import { TextField } from '@/components/ui/form/TextField';
import { Section } from '@/components/ui/Section';
import { disciplineChoices } from '@/lib/format/choices';
import { useTranslation } from '@/lib/i18n';

export type ExpectationValues = Record<
  'displayName' | 'discipline' | 'city' | 'yearsExp' | 'salaryMin' | 'salaryMax' | 'status',
  string
>;

export function expectationValuesOf({ displayName, seeker }: Profile): ExpectationValues {
  return {
    displayName,
    discipline: seeker?.discipline ?? '',
    city: seeker?.city ?? '',
    yearsExp: String(seeker?.yearsExp ?? ''),
    salaryMin: String(seeker?.salaryMin ?? ''),
    salaryMax: String(seeker?.salaryMax ?? ''),
    status: seeker?.status ?? 'looking',
  };
}

/** What onboarding asks, and what she can change later. */
export function ExpectationFields<Values extends ExpectationValues>(props: {
  control: Control<Values>;
}): ReactElement {
  const { t } = useTranslation();
  // `Control` is invariant, though a form with more fields serves just as well.
  const control = props.control as unknown as Control<ExpectationValues>;
  const status = useWatch({ control, name: 'status' });
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t('seekers.name')}
        autoComplete="name"
      />
      <ChoiceField
        control={control}
        name="discipline"
        label={t('seekers.discipline')}
        options={disciplineChoices()}
      />
      <CityField control={control} name="city" label={t('common.city')} />
      <TextField
        control={control}
        name="yearsExp"
        label={t('seekers.yearsExp')}
        inputMode="numeric"
      />
      <ChoiceField
        control={control}
        name="status"
        label={t('seekers.status')}
        hint={status === 'notLooking' ? t('seekers.notLookingHint') : undefined}
        options={seekerStatuses.map((value) => ({ value, label: t(`seekerStatus.${value}`) }))}
      />
      <Section title={t('seekers.expectedSalary')}>
        <SalaryRangeField control={control} />
      </Section>
    </>
  );
}
