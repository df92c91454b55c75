import { creditCode } from '@art-jobs/contract/fields';
import { hasValidCheckDigit } from '@art-jobs/contract/institutions/creditCode';
import type { Institution } from '@art-jobs/contract/institutions/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SettingsButton } from '@/components/account/SettingsButton';
import { MediaField } from '@/components/media/MediaField';
import { Card } from '@/components/ui/Card';
import { MultiChoiceField } from '@/components/ui/form/ChoiceField';
import { CityField } from '@/components/ui/form/CityField';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useVerificationForm } from '@/lib/features/institutions/useVerificationForm';
import { disciplineChoices } from '@/lib/format/choices';
import { useTranslation } from '@/lib/i18n';
import { useHardwareBack } from '@/lib/platform/useHardwareBack';
import { ApplicantFields } from './ApplicantFields';
import { RejectionNotice } from './VerificationStatus';

interface VerificationFormProps {
  /** Left out for a first application. */
  institution?: Institution;
  onClose?: () => void;
}

export function VerificationForm({ institution, onClose }: VerificationFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useVerificationForm(institution, onClose);
  useHardwareBack(onClose);
  const { control } = form;
  const code = creditCode.safeParse(useWatch({ control, name: 'creditCode' })).data;
  const latest = institution?.submission;
  const isApproved = institution?.verifyState === 'approved';

  return (
    <Screen
      title={t(institution ? 'institutions.edit' : 'institutions.title')}
      actions={!institution && <SettingsButton />}
      onBack={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t(isApproved ? 'common.save' : 'institutions.submit')}
          className="flex-1"
        />
      }
    >
      {!institution && (
        <View className="gap-1">
          <Text tone="muted">{t('institutions.intro')}</Text>
          <Text tone="muted">{t('institutions.haveColleague')}</Text>
        </View>
      )}
      {isApproved && <Text tone="muted">{t('institutions.changeHint')}</Text>}
      <RejectionNotice reason={latest?.rejectReason} />
      <DraftNotice form={form} />
      <Section title={t('institutions.aboutInstitution')}>
        <Card className="gap-4">
          <TextField
            control={control}
            name="name"
            label={t('institutions.name')}
            hint={t('institutions.nameHint')}
          />
          <TextField
            control={control}
            name="creditCode"
            label={t('institutions.creditCode')}
            hint={t('institutions.creditCodeHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {code !== undefined && !hasValidCheckDigit(code) && (
            <Notice tone="warning" icon="warning-outline" message={t('institutions.checkDigit')} />
          )}
          <CityField control={control} name="city" label={t('common.city')} />
          <MultiChoiceField
            control={control}
            name="disciplines"
            label={t('institutions.disciplines')}
            options={disciplineChoices()}
          />
          <MediaField
            control={control}
            name="licencePath"
            label={t('institutions.licence')}
            hint={t('institutions.licenceHint')}
            saved={latest && { mediaPath: latest.licencePath, thumbUrl: latest.licenceUrl }}
          />
        </Card>
      </Section>
      <Section title={t('institutions.aboutYou')}>
        <Card className="gap-4">
          <ApplicantFields control={control} />
        </Card>
      </Section>
    </Screen>
  );
}
