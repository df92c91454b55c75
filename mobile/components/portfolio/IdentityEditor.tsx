import type { Portfolio } from '@art-jobs/contract/seekers/portfolio';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { api } from '@/lib/api/api';
import { errorText } from '@/lib/api/errorText';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useSingleUpload } from '@/lib/features/media/useSingleUpload';
import { refreshPortfolio } from '@/lib/features/seekers/ownPortfolio';
import { useTranslation } from '@/lib/i18n';
import { Identity } from './Identity';

export function IdentityEditor({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { avatarUrl } = portfolio;
  const { pending, pick, retry } = useSingleUpload('image', ({ mediaPath }) =>
    api('PUT /me/avatar', { body: { mediaPath } }).then(refreshPortfolio),
  );
  const removal = useApiMutation('DELETE /me/avatar', { onSuccess: refreshPortfolio });

  return (
    <Card className="gap-3">
      <Identity
        portfolio={portfolio}
        trailing={
          <IconButton
            icon="create-outline"
            color="link"
            label={t('portfolio.editBasics')}
            onPress={() => navigation.navigate('Expectations')}
          />
        }
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          size="small"
          icon="camera-outline"
          label={t(avatarUrl ? 'portfolio.changePhoto' : 'portfolio.addPhoto')}
          loading={pending?.progress !== undefined}
          onPress={pick}
        />
        {avatarUrl ? (
          <Button
            variant="ghost"
            size="small"
            label={t('portfolio.removePhoto')}
            loading={removal.isPending}
            onPress={() => removal.mutate({})}
          />
        ) : null}
      </View>
      {pending?.error ? (
        <Notice
          tone="danger"
          message={errorText(pending.error)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : null}
    </Card>
  );
}
