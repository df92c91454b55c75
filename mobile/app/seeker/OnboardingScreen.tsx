import { onboarding } from '@art-jobs/contract/seekers/inputs';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { SettingsButton } from '@/components/account/SettingsButton';
import { OnboardingPrivacy, type PrivacyChoice } from '@/components/privacy/OnboardingPrivacy';
import { ExpectationFields, expectationValuesOf } from '@/components/seekers/ExpectationFields';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { api } from '@/lib/api/api';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { refreshMe } from '@/lib/session/profile';
import { useMe } from '@/stores/session';

const openToAll: PrivacyChoice = { visible: true, blocked: [] };

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: onboarding,
    defaults: { ...expectationValuesOf(useMe()), privacy: openToAll },
    draft: 'onboarding',
    toInput: ({ privacy: { visible, blocked }, ...expectations }) => ({
      ...expectations,
      visible,
      blockedInstitutionIds: blocked.flatMap(({ id }) => id ?? []),
      blockedNames: blocked.flatMap(({ id, name }) => (id ? [] : name)),
    }),
    onSubmit: (body) => api('PUT /me/seeker', { body }).then(refreshMe),
  });

  return (
    <Screen title={t('seekers.onboardingTitle')} actions={<SettingsButton />}>
      <Text tone="muted">{t('seekers.onboardingHint')}</Text>
      <DraftNotice form={form} />
      <ExpectationFields control={form.control} />
      <Controller
        control={form.control}
        name="privacy"
        render={({ field }) => <OnboardingPrivacy value={field.value} onChange={field.onChange} />}
      />
      {/* Not in the action strip, where she could save without ever scrolling to the privacy choice. */}
      <SubmitButton form={form} label={t('seekers.finish')} />
    </Screen>
  );
}
