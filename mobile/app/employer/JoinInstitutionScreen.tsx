import { joinRequest } from '@art-jobs/contract/institutions/schemas';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ApplicantFields } from '@/components/institutions/ApplicantFields';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { api } from '@/lib/api/api';
import { membershipChanged } from '@/lib/features/institutions/membership';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { toast } from '@/stores/toast';
import { openHome } from '../navigation/navigationRef';
import type { ScreenProps } from '../routes';

const schema = joinRequest.required({ displayName: true });

export function JoinInstitutionScreen({ route }: ScreenProps<'JoinInstitution'>): ReactElement {
  const { t } = useTranslation();
  const { displayName, membership, seeker } = useMe();
  const { token } = route.params;
  const invite = useQuery({
    queryKey: ['POST /invites/preview', token],
    queryFn: ({ signal }) => api('POST /invites/preview', { body: { token } }, { signal }),
  });
  const form = useSchemaForm({
    schema,
    defaults: { displayName, title: '' },
    draft: 'joinInstitution',
    toInput: (values) => ({ ...values, token }),
    async onSubmit(body) {
      const { name } = await api('POST /invites/accept', { body });
      await membershipChanged();
      openHome();
      toast(t('institutions.join.joined', { name }));
    },
  });
  const own = membership?.institution;

  return (
    <Screen
      title={t('institutions.join.title')}
      footer={
        invite.data && (
          <SubmitButton form={form} label={t('institutions.join.accept')} className="flex-1" />
        )
      }
    >
      <QueryState query={invite}>
        {({ name }) => (
          <>
            <Card className="items-center gap-2">
              <Avatar name={name} shape="square" size={64} />
              <Text variant="heading" className="text-center">
                {name}
              </Text>
              <Badge tone="success" icon="shield-checkmark" label={t('verifyState.approved')} />
              <Text tone="muted" className="text-center">
                {t('institutions.join.invited')}
              </Text>
            </Card>
            {own && own.verifyState !== 'approved' && (
              <Notice
                tone="warning"
                message={t('institutions.join.dropsOwn', { name: own.name })}
              />
            )}
            {seeker && <Notice message={t('institutions.join.switchesRole')} />}
            <DraftNotice form={form} />
            <ApplicantFields control={form.control} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
