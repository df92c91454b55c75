import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { usePublicLink } from '@/lib/api/useServerConfig';
import { formatDate } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';
import { shareLink } from '@/lib/platform/shareLink';

/** Makes a single-use invite, and shows its link. */
export function InviteButton({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const publicLink = usePublicLink();
  const inviting = useApiMutation('POST /me/institution/invites', {
    invalidates: ['GET /me/institution/invites'],
  });
  const invite = inviting.data;
  const link = publicLink(`/join/${invite?.token}`);
  return (
    <>
      <Button
        icon="person-add-outline"
        label={t('institutions.colleagues.invite')}
        className="flex-1"
        disabled={disabled}
        loading={inviting.isPending}
        onPress={() => inviting.mutate({})}
      />
      {invite && (
        <Sheet
          visible
          title={t('institutions.colleagues.link')}
          onClose={inviting.reset}
          footer={
            <Button
              icon="share-outline"
              label={t('common.share')}
              className="flex-1"
              onPress={() => shareLink(t('institutions.join.title'), link)}
            />
          }
        >
          <Text tone="muted">
            {t('institutions.colleagues.linkHint', { date: formatDate(invite.expiresAt) })}
          </Text>
          <View className="rounded-input bg-sunken p-3">
            <Text selectable>{link}</Text>
          </View>
        </Sheet>
      )}
    </>
  );
}
