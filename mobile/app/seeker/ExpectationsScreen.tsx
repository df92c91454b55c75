import { expectations } from '@art-jobs/contract/seekers/inputs';
import { useState, type ReactElement } from 'react';
import {
  ExpectationFields,
  expectationValuesOf,
  type ExpectationValues,
} from '@/components/seekers/ExpectationFields';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { Screen } from '@/components/ui/Screen';
import { invalidate } from '@/lib/api/queryClient';
import { changeSeeker } from '@/lib/features/seekers/ownPortfolio';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { toast } from '@/stores/toast';
import type { ScreenProps } from '../routes';

export function ExpectationsScreen({ navigation }: ScreenProps<'Expectations'>): ReactElement {
  const { t } = useTranslation();
  const [before] = useState(expectationValuesOf(useMe()));
  const form = useSchemaForm({
    schema: expectations,
    defaults: before,
    draft: 'expectations',
    async onSubmit(values) {
      // Only what she changed, so that an edit made on another device stands.
      const changed = Object.entries(values).filter(
        ([field, value]) => String(value) !== before[field as keyof ExpectationValues],
      );
      await changeSeeker(Object.fromEntries(changed));
      void invalidate('GET /jobs', 'GET /jobs/:id');
      toast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('seekers.expectationsTitle')}
      footer={<SubmitButton form={form} label={t('common.save')} className="flex-1" />}
    >
      <DraftNotice form={form} />
      <ExpectationFields control={form.control} />
    </Screen>
  );
}
