import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LearningFacts } from '@/components/learning/LearningFacts';
import { Picture } from '@/components/media/Picture';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { isApiError } from '@/lib/api/ApiError';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { findListed } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '../routes';

export function LearningItemScreen({ route }: ScreenProps<'LearningItem'>): ReactElement {
  const { t } = useTranslation();
  const params = { id: route.params.itemId };
  const { data, error, isFetching, refetch } = useApiQuery('GET /learning/:id', { params });
  const item = isApiError(error, 'not_found')
    ? undefined
    : (data ?? findListed('GET /learning', ({ id }) => id === params.id));
  const markRead = useApiMutation('PUT /learning/:id/read', {
    invalidates: ['GET /learning', 'GET /learning/:id'],
  });

  const footer = item && !item.readAt && (
    <Button
      className="flex-1"
      icon="checkmark"
      label={t('learning.markRead')}
      loading={markRead.isPending}
      onPress={() => markRead.mutate({ params })}
    />
  );
  return (
    <Screen title={t('learning.title')} footer={footer}>
      <QueryState query={{ data: item, error, isFetching, refetch }}>
        {(shown) => (
          <View className="gap-3">
            <View className="aspect-video overflow-hidden rounded-2xl">
              {shown.videoUrl ? (
                <VideoPlayer url={shown.videoUrl} label={shown.title} />
              ) : (
                <Picture url={shown.coverUrl} />
              )}
            </View>
            <Text variant="title" role="heading">
              {shown.title}
            </Text>
            <LearningFacts item={shown} />
            <Text variant="prose" selectable>
              {shown.body}
            </Text>
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
